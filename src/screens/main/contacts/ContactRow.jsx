import {memo} from 'react';
import MemberRow from '../../../components/directory/MemberRow';

const ContactRow = ({member, hasDepartmentName, onOpen}) => (
  <MemberRow
    member={member}
    hasDepartmentName={hasDepartmentName}
    onPress={() => onOpen(member)}
  />
);

export default memo(ContactRow);
