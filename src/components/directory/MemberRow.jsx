import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {joinParts} from '../../utils/text';
import Avatar from '../Avatar';
import ListRow from '../ListRow';

/** A member in the chart or in search results. Other props go to ListRow. */
const MemberRow = ({member, hasDepartmentName, ...rowProps}) => (
  <ListRow
    leading={<Avatar name={member.name} size={38} />}
    title={member.name}
    subtitle={joinParts(member.position, hasDepartmentName && member.deptName)}
    style={styles.row}
    {...rowProps}
  />
);

export default MemberRow;

const styles = StyleSheet.create({row: {paddingVertical: SPACING.sm}});
