import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import GroupedRow from '../../../components/GroupedRow';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import {useRecentInstantText} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme/tokens';
import {joinParts} from '../../../utils/text';
import PinnedChip from './PinnedChip';

const PostRow = ({summary, isFirst, isLast, onPress}) => {
  const {t} = useTranslation();
  const {title, author, pinned} = summary;
  const byline = joinParts(author, useRecentInstantText(summary.postedAt));
  const spokenParts = [pinned && t('board.pinned'), title, byline];

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onPress(summary)}
        style={styles.row}>
        <Typography variant="rowTitle" numberOfLines={2}>
          {title}
        </Typography>
        <Row>
          {pinned && <PinnedChip />}
          <Typography variant="secondary" color="muted" style={styles.byline}>
            {byline}
          </Typography>
        </Row>
      </Touchable>
    </GroupedRow>
  );
};

export default memo(PostRow);

const styles = StyleSheet.create({
  row: {gap: SPACING.xs, paddingVertical: SPACING.md + 2},
  byline: {flex: 1},
});
