import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ErrorNotice from '../../../components/ErrorNotice';
import ReauthenticatedSheet from '../../../components/pin/ReauthenticatedSheet';
import SheetDismissButton from '../../../components/SheetDismissButton';
import SheetHeader from '../../../components/SheetHeader';
import Typography from '../../../components/Typography';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useReauthentication} from '../../../hooks/useReauthentication';
import {
  joinApproverNames,
  listStepsAfterApproval,
} from '../../../utils/approvalRules';
import {normalizeText} from '../../../utils/text';
import CommentField from './CommentField';

const APPEARANCES = {
  approve: {icon: 'checkmark-circle-outline', tone: 'success'},
  reject: {icon: 'close-circle-outline', tone: 'danger'},
  withdraw: {icon: 'arrow-undo-outline', tone: 'warning'},
};

/**
 * Confirms `action`. `form` holds the comment and outlives the sheet. With
 * `onOpenNext`, an approval can continue to the next document.
 */
const ActionSheet = ({
  action,
  document,
  memberId,
  form,
  onConfirm,
  onOpenNext,
  onClose,
}) => {
  const {t} = useTranslation();
  const {runVerified, onVerified} = useReauthentication();
  const [shouldOpenNext, setShouldOpenNext] = useState(false);
  const sendTask = useAsyncTask((comment, opensNext) =>
    onConfirm(comment, opensNext ? onOpenNext : null),
  );

  const confirmAction = opensNext =>
    form.handleSubmit(({comment}) => {
      setShouldOpenNext(opensNext);
      runVerified(() => sendTask.run(normalizeText(comment), opensNext));
    })();

  const describeNextStep = () => {
    const names = joinApproverNames(listStepsAfterApproval(document, memberId));
    return names
      ? t('approval.approve.goesTo', {names})
      : t('approval.approve.final');
  };

  const renderConfirmButton = (label, variant, opensNext) => {
    const isChosen = opensNext === shouldOpenNext;
    return (
      <Button
        variant={variant}
        label={isChosen && sendTask.error ? t('common.retry') : label}
        isLoading={isChosen && sendTask.isRunning}
        isDisabled={!isChosen && sendTask.isRunning}
        onPress={() => confirmAction(opensNext)}
      />
    );
  };

  const offersNext = action === 'approve' && Boolean(onOpenNext);
  const footer = offersNext ? (
    <ButtonRow>
      {renderConfirmButton(t('approval.approve.action'), 'secondary', false)}
      {renderConfirmButton(t('approval.approve.andNext'), 'primary', true)}
    </ButtonRow>
  ) : (
    <ButtonRow isEven>
      <SheetDismissButton isDisabled={sendTask.isRunning} />
      {renderConfirmButton(
        t(`approval.${action}.action`),
        action === 'reject' ? 'danger' : 'primary',
        false,
      )}
    </ButtonRow>
  );

  return (
    <ReauthenticatedSheet
      onVerified={onVerified}
      isBusy={sendTask.isRunning}
      onClose={onClose}
      header={
        <SheetHeader
          {...APPEARANCES[action]}
          title={t(`approval.${action}.title`)}
          subtitle={action === 'approve' ? describeNextStep() : document.title}
          hasCloseButton={offersNext}
        />
      }
      footer={footer}>
      <ErrorNotice error={sendTask.error} />
      {action === 'withdraw' ? (
        <Typography color="secondary">{t('approval.withdraw.hint')}</Typography>
      ) : (
        <CommentField
          control={form.control}
          isRejection={action === 'reject'}
          drafterName={document.drafter.name}
        />
      )}
    </ReauthenticatedSheet>
  );
};

export default ActionSheet;
