import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {boxList} from '../../../api/approvalsApi';
import {isActionRefused, sendAction} from '../../../api/documentActionsApi';
import {canActOn, canWithdraw, wasEdited} from '../../../utils/approvalRules';

/**
 * The confirmation that is open (`openAction`), the action that this device
 * completed, and the `conflict` to tell the user about. The user approves what
 * they read, so new content closes the confirmation.
 */
export const useDocumentActions = (document, memberId) => {
  const dispatch = useDispatch();
  const [openAction, setOpenAction] = useState(null);
  const [isSending, setIsSending] = useState(false);
  const [completedAction, setCompletedAction] = useState(null);
  const [conflict, setConflict] = useState(null);
  const [lastRead, setLastRead] = useState(document);

  const reportConflict = code => {
    setOpenAction(null);
    setConflict({code});
  };

  const isOpenActionAllowed =
    openAction === 'withdraw'
      ? canWithdraw(document, memberId)
      : canActOn(document, memberId);
  if (wasEdited(lastRead, document)) {
    setLastRead(document);
    // Drafters change a saved draft themselves.
    if (lastRead.status !== 'draft') {
      reportConflict('document_changed');
    }
  } else if (openAction && !isSending && !isOpenActionAllowed) {
    reportConflict('already_processed');
  }

  /** Sends the open action, and rejects when it can be retried. */
  const confirmAction = async (comment, onRecorded) => {
    setIsSending(true);
    try {
      await dispatch(
        sendAction({
          document,
          action: openAction,
          comment,
          onRecorded,
        }),
      );
      setCompletedAction(openAction);
      setOpenAction(null);
    } catch (error) {
      if (!isActionRefused(error)) {
        throw error;
      }
      reportConflict(error.code);
    } finally {
      setIsSending(false);
    }
    dispatch(boxList.refreshAll());
  };

  return {
    openAction,
    completedAction,
    conflict,
    confirmAction,
    closeConfirmation: () => setOpenAction(null),
    openConfirmation: action => {
      setConflict(null);
      setOpenAction(action);
    },
  };
};
