import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {isActionRefused} from '../../../api/documentActionsApi';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ReauthenticatedSheet from '../../../components/pin/ReauthenticatedSheet';
import SheetDismissButton from '../../../components/SheetDismissButton';
import SheetHeader from '../../../components/SheetHeader';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useReauthentication} from '../../../hooks/useReauthentication';
import {approveBatch} from '../../../redux/batchThunks';
import BatchResultRow from './BatchResultRow';

const isRetryable = error => Boolean(error) && !isActionRefused(error);

/** Confirms a batch, then shows the result of each document. */
const BatchApprovalSheet = ({summaries, onStart, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runVerified, onVerified} = useReauthentication();
  const [results, setResults] = useState(new Map());
  const approveTask = useAsyncTask(targets => {
    onStart();
    setResults(
      previous =>
        new Map([...previous].filter(([, {error}]) => !isRetryable(error))),
    );
    return dispatch(
      approveBatch(targets, (id, error) =>
        setResults(previous => new Map(previous).set(id, {error})),
      ),
    );
  });

  const isFinished =
    results.size === summaries.length && !approveTask.isRunning;
  const failedSummaries = summaries.filter(({id}) => results.get(id)?.error);
  const retryableSummaries = failedSummaries.filter(({id}) =>
    isRetryable(results.get(id).error),
  );
  const resultTitle =
    isFinished &&
    t('approval.batch.result', {
      approved: summaries.length - failedSummaries.length,
      total: summaries.length,
    });
  useAnnouncement(resultTitle);

  const header = (
    <SheetHeader
      icon={
        failedSummaries.length > 0 ? 'alert-circle-outline' : 'checkmark-done'
      }
      tone={failedSummaries.length > 0 ? 'warning' : 'success'}
      title={
        resultTitle || t('approval.batch.title', {count: summaries.length})
      }
      subtitle={isFinished ? null : t('approval.batch.subtitle')}
      hasCloseButton={false}
    />
  );
  const footer = isFinished ? (
    <ButtonRow isEven>
      <SheetDismissButton
        variant={retryableSummaries.length > 0 ? 'secondary' : 'primary'}
        label={t('common.done')}
      />
      {retryableSummaries.length > 0 && (
        <Button
          label={t('approval.batch.retry')}
          onPress={() => approveTask.run(retryableSummaries)}
        />
      )}
    </ButtonRow>
  ) : (
    <ButtonRow>
      <SheetDismissButton isDisabled={approveTask.isRunning} />
      <Button
        icon="checkmark-done"
        label={t('approval.batch.confirm')}
        isLoading={approveTask.isRunning}
        onPress={() => runVerified(() => approveTask.run(summaries))}
      />
    </ButtonRow>
  );
  // Failures move to the top at the end, where they cannot be scrolled past.
  const orderedSummaries = isFinished
    ? [...new Set([...failedSummaries, ...summaries])]
    : summaries;

  return (
    <ReauthenticatedSheet
      onVerified={onVerified}
      isBusy={approveTask.isRunning}
      onClose={onClose}
      header={header}
      footer={footer}>
      {orderedSummaries.map(summary => (
        <BatchResultRow
          key={summary.id}
          summary={summary}
          result={results.get(summary.id)}
          isRunning={approveTask.isRunning}
        />
      ))}
    </ReauthenticatedSheet>
  );
};

export default BatchApprovalSheet;
