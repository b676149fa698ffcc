import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {selectIsOnline} from '../redux/connectionSlice';
import {SPACING} from '../theme/tokens';
import {useColors} from '../theme/useTheme';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

/** Marks content that stayed on screen after `error`. Offline, ConnectionBanner does that instead. */
const RefreshFailure = ({error, onRetry}) => {
  const {t} = useTranslation();
  const {warningTint} = useColors();
  const isVisible =
    useSelector(selectIsOnline) && Boolean(error) && error.code !== 'cancelled';
  useAnnouncement(isVisible && t('common.refreshFailed'));
  if (!isVisible) {
    return null;
  }
  return (
    <Row style={[styles.bar, {backgroundColor: warningTint}]}>
      <Icon name="warning-outline" size={18} color="warning" />
      <Typography variant="label" color="warning" style={styles.text}>
        {t('common.refreshFailed')}
      </Typography>
      <Button variant="text" label={t('common.retry')} onPress={onRetry} />
    </Row>
  );
};

export default RefreshFailure;

const styles = StyleSheet.create({
  bar: {paddingLeft: SPACING.lg, paddingRight: SPACING.sm},
  text: {flex: 1, paddingVertical: SPACING.xs},
});
