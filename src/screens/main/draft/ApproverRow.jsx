import {memo} from 'react';
import {View} from 'react-native';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import {joinParts} from '../../../utils/text';
import StepBadge from './picker/StepBadge';

const ApproverRow = ({member, stepNumber}) => {
  const subtitle = joinParts(member.position, member.deptName);
  return (
    <View accessible aria-label={`${stepNumber}. ${member.name}, ${subtitle}`}>
      <ListRow
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={subtitle}
        trailing={<StepBadge stepNumber={stepNumber} />}
      />
    </View>
  );
};

export default memo(ApproverRow);
