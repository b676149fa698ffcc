import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useErrorText} from '../hooks/useErrorText';
import {SPACING} from '../theme/tokens';
import {useColors} from '../theme/useTheme';
import Button from './Button';
import Typography from './Typography';

/** The end of a list that has another page: a spinner, or the failure with Retry. */
const NextPageStatus = ({task}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const describeError = useErrorText();
  return (
    <View style={styles.footer}>
      {task.error ? (
        <>
          <Typography variant="secondary" color="secondary">
            {describeError(task.error).title}
          </Typography>
          <Button variant="link" label={t('common.retry')} onPress={task.run} />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.muted}
        />
      )}
    </View>
  );
};

export default NextPageStatus;

const styles = StyleSheet.create({
  footer: {alignItems: 'center', padding: SPACING.lg},
});
