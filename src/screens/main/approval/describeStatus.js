import {canActOn} from '../../../utils/approvalRules';

const TONES = {in_progress: 'info', approved: 'success', rejected: 'danger'};

/** The `{label, tone}` of a document's status chip. An unknown status shows as the server sent it. */
export const describeStatus = (t, document, memberId) =>
  canActOn(document, memberId)
    ? {label: t('approval.yourTurn'), tone: 'warning'}
    : {
        label: t(`approval.status.${document.status}`, {
          defaultValue: document.status,
        }),
        tone: TONES[document.status],
      };
