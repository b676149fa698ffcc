import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import MemberRow from '../../../../components/directory/MemberRow';
import Icon from '../../../../components/Icon';
import StepBadge from './StepBadge';

/** A member who can be added to the line or removed. `stepNumber` is 0 for one who is not in it. */
const CandidateRow = ({
  member,
  hasDepartmentName,
  isDrafter,
  stepNumber,
  onToggle,
}) => {
  const {t} = useTranslation();
  if (isDrafter) {
    return (
      <MemberRow
        member={member}
        title={t('directory.picker.self', {name: member.name})}
        titleColor="muted"
        subtitle={t('directory.picker.selfRefused')}
      />
    );
  }
  const isPicked = stepNumber > 0;
  return (
    <MemberRow
      member={member}
      hasDepartmentName={hasDepartmentName}
      role="checkbox"
      aria-checked={isPicked}
      trailing={
        isPicked ? (
          <StepBadge stepNumber={stepNumber} />
        ) : (
          <Icon name="add-circle-outline" size={24} color="secondary" />
        )
      }
      onPress={() => onToggle(member)}
    />
  );
};

export default memo(CandidateRow);
