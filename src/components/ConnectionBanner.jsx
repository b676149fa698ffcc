import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useFormatters} from '../hooks/useFormatters';
import {usePlatform} from '../hooks/useServices';
import {selectConnectionStatus} from '../redux/connectionSlice';
import {COMPACT_FONT_SCALE, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useTheme';
import Button from './Button';
import ChangeServerSheet from './ChangeServerSheet';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

const BANNERS = {
  offline: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    titleKey: 'common.offline.banner',
  },
  untrusted: {
    tone: 'danger',
    icon: 'shield-outline',
    titleKey: 'errors.certificate_untrusted.title',
  },
};

/** Shows under a header while the server cannot be used. `updatedAt` dates the content below. */
const ConnectionBanner = ({updatedAt}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {clock} = usePlatform();
  const {toCalendarDate, formatTime, formatDateTime} = useFormatters();
  const status = useSelector(selectConnectionStatus);
  const [isChangingServer, setIsChangingServer] = useState(false);
  const banner = BANNERS[status];
  useAnnouncement(banner && t(banner.titleKey));

  if (!banner) {
    return null;
  }
  const formatUpdateTime =
    updatedAt && toCalendarDate(updatedAt) === toCalendarDate(clock.now())
      ? formatTime
      : formatDateTime;
  return (
    <Row
      style={[styles.banner, {backgroundColor: colors[`${banner.tone}Tint`]}]}>
      <Icon name={banner.icon} size={18} color={banner.tone} />
      <Typography
        variant="label"
        color={banner.tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}>
        {t(banner.titleKey)}
      </Typography>
      {status === 'offline' && updatedAt ? (
        <Typography
          variant="secondary"
          color="warning"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.time}>
          {t('common.offline.updatedAt', {time: formatUpdateTime(updatedAt)})}
        </Typography>
      ) : null}
      {status === 'untrusted' && (
        <Button
          variant="text"
          label={t('auth.changeServer.action')}
          onPress={() => setIsChangingServer(true)}
        />
      )}
      {isChangingServer && (
        <ChangeServerSheet onClose={() => setIsChangingServer(false)} />
      )}
    </Row>
  );
};

export default ConnectionBanner;

const styles = StyleSheet.create({
  banner: {flexWrap: 'wrap', rowGap: 0, paddingHorizontal: SPACING.lg},
  time: {paddingVertical: SPACING.xs},
  title: {flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm + 1},
});
