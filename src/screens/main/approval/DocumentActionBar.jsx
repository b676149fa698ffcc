import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import {MAX_BODY_BYTES} from '../../../config/limits';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {canActOn, canWithdraw} from '../../../utils/approvalRules';
import {canEditDraft, canRedraft} from '../../../utils/draftRules';
import {exceedsByteCount} from '../../../utils/text';
import RedraftBar from '../draft/RedraftBar';
import SavedDraftBar from '../draft/SavedDraftBar';
import NextDocumentBar from './NextDocumentBar';

/** The bottom bar that fits the document's state and the member's part in it, if any. */
const DocumentActionBar = ({
  document,
  memberId,
  queue,
  completedAction,
  onSelectAction,
  onOpenNext,
}) => {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const hint = !isOnline && t('common.offline.actionsDisabled');

  if (canActOn(document, memberId)) {
    // The user approves what they read, and this body is not shown.
    const isBodyRefused = exceedsByteCount(document.bodyHtml, MAX_BODY_BYTES);
    return (
      <BottomBar
        hint={hint || (isBodyRefused && t('approval.approve.onDesktop'))}>
        <ButtonRow>
          <Button
            variant="dangerOutline"
            label={t('approval.reject.action')}
            isDisabled={!isOnline}
            onPress={() => onSelectAction('reject')}
          />
          <Button
            icon="checkmark"
            label={t('approval.approve.action')}
            isDisabled={!isOnline || isBodyRefused}
            onPress={() => onSelectAction('approve')}
          />
        </ButtonRow>
      </BottomBar>
    );
  }
  if (queue.isInQueue || ['approve', 'reject'].includes(completedAction)) {
    return (
      <NextDocumentBar
        completedAction={completedAction}
        remainingCount={queue.remainingCount}
        onOpenNext={onOpenNext}
      />
    );
  }
  if (canWithdraw(document, memberId)) {
    return (
      <BottomBar hint={hint}>
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('approval.withdraw.action')}
          isDisabled={!isOnline}
          onPress={() => onSelectAction('withdraw')}
        />
      </BottomBar>
    );
  }
  if (canEditDraft(document, memberId)) {
    return <SavedDraftBar document={document} />;
  }
  return canRedraft(document, memberId) ? (
    <RedraftBar document={document} />
  ) : null;
};

export default DocumentActionBar;
