import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Typography from '../../../components/Typography';
import {SPACING} from '../../../theme/tokens';

/** Shorter than a StatePanel, so that it fits under the month grid. */
const EmptyDay = ({scopeFilter, onAdd}) => {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <Typography color="secondary" isCentered>
        {t(`calendar.empty.${scopeFilter}`)}
      </Typography>
      <Button
        variant="link"
        icon="add"
        label={t('calendar.empty.add')}
        onPress={onAdd}
      />
    </Card>
  );
};

export default EmptyDay;

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 0, paddingBottom: SPACING.xs},
});
