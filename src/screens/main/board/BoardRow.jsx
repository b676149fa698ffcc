import {memo} from 'react';
import {StyleSheet} from 'react-native';
import GroupedRow from '../../../components/GroupedRow';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import {SPACING} from '../../../theme/tokens';

const BoardRow = ({board, isFirst, isLast, onPress}) => (
  <GroupedRow isFirst={isFirst} isLast={isLast}>
    <ListRow
      leading={<IconTile icon="newspaper-outline" tone="info" />}
      title={board.name}
      titleVariant="rowTitle"
      subtitle={board.description}
      trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      onPress={() => onPress(board)}
      style={styles.row}
    />
  </GroupedRow>
);

export default memo(BoardRow);

const styles = StyleSheet.create({row: {paddingVertical: SPACING.md + 2}});
