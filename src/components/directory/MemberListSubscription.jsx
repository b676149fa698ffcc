import {memo} from 'react';
import {departmentMemberList} from '../../api/directoryApi';

/** Loads a department's members and keeps them cached. A row cannot, because the list unmounts it off screen. */
const MemberListSubscription = ({departmentId}) => {
  departmentMemberList.endpoint.useQuerySubscription(departmentId);
  return null;
};

export default memo(MemberListSubscription);
