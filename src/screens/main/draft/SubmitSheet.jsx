import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ApproverRow from './ApproverRow';

/** It closes as soon as the user confirms, so that the form can show the uploads. */
const SubmitSheet = ({values: {title, approvers}, onConfirm, onClose}) => {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      icon="paper-plane-outline"
      title={t('draft.submit.title')}
      subtitle={title}
      message={t('draft.submit.message')}
      confirmLabel={t('draft.submit.action')}
      onConfirm={onConfirm}
      onClose={onClose}>
      {approvers.map((member, index) => (
        <ApproverRow key={member.id} member={member} stepNumber={index + 1} />
      ))}
    </ConfirmSheet>
  );
};

export default SubmitSheet;
