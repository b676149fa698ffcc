import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '../../../components/Avatar';
import GroupedRow from '../../../components/GroupedRow';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import {useRecentInstantText} from '../../../hooks/useFormatters';
import {
  COMPACT_FONT_SCALE,
  FONTS,
  RADIUS,
  SPACING,
} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import {getSubjectText} from './getSubjectText';

const MessageRow = ({summary, isFirst, isLast, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {from, preview, read} = summary;
  const subject = getSubjectText(t, summary);
  const dateText = useRecentInstantText(summary.receivedAt);
  const spokenParts = [
    !read && t('mail.unread'),
    from,
    subject,
    dateText,
    preview,
  ];

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onPress(summary)}
        style={styles.row}>
        <Avatar name={from} />
        <View style={styles.content}>
          <Row>
            <Typography
              variant="rowTitle"
              numberOfLines={1}
              style={[styles.sender, read && styles.readSender]}>
              {from}
            </Typography>
            {!read && <View style={styles.unreadMark} />}
            <Typography
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.date}>
              {dateText}
            </Typography>
          </Row>
          <Typography variant={read ? 'body' : 'bodyStrong'} numberOfLines={1}>
            {subject}
          </Typography>
          {preview ? (
            <Typography variant="secondary" color="muted" numberOfLines={1}>
              {preview}
            </Typography>
          ) : null}
        </View>
      </Touchable>
    </GroupedRow>
  );
};

export default memo(MessageRow);

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md},
  content: {flex: 1, gap: 2},
  sender: {flexShrink: 1},
  readSender: {fontFamily: FONTS.regular},
  unreadMark: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.markPersonal,
  },
  date: {marginLeft: 'auto'},
}));
