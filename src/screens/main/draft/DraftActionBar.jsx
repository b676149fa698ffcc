import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {
  selectHasDraftWriteFailed,
  selectIsDraftOversized,
} from '../../../redux/draftActivitySlice';
import FailureNotice from './FailureNotice';
import {useDraftErrorText} from './useDraftErrorText';
import WriteFailureNotice from './WriteFailureNotice';

/** Save and Submit, under the last failure. `blocker` is a key of `draft.hints`. `unmatchedMessages` are the server's errors for no input. */
const DraftActionBar = ({
  draftId,
  send: {action, isRunning, error},
  blocker,
  unmatchedMessages,
  onSave,
  onSubmit,
  onRetry,
}) => {
  const {t} = useTranslation();
  const describeError = useDraftErrorText();
  const isOnline = useSelector(selectIsOnline);
  const hasWriteFailed = useSelector(selectHasDraftWriteFailed);
  const isOversized = useSelector(state =>
    selectIsDraftOversized(state, draftId),
  );
  const offlineHintKey =
    hasWriteFailed || isOversized ? 'offlineUnstored' : 'offline';
  const hintKey = blocker || (!isOnline && offlineHintKey);

  const getButtonState = buttonAction => ({
    isLoading: isRunning && action === buttonAction,
    isDisabled: isRunning ? action !== buttonAction : Boolean(hintKey),
  });
  const saveState = getButtonState('save');
  const submitState = getButtonState('submit');

  return (
    <BottomBar hint={hintKey && t(`draft.hints.${hintKey}`)}>
      <WriteFailureNotice />
      {isOversized && (
        <FailureNotice
          title={t('draft.oversized.title')}
          message={t('draft.oversized.message')}
        />
      )}
      {error?.fieldErrors && (
        <FailureNotice
          title={describeError(error).title}
          message={unmatchedMessages.join('\n')}
        />
      )}
      {error && !error.fieldErrors && (
        <FailureNotice
          {...describeError(error)}
          onRetry={blocker ? null : onRetry}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('draft.save')}
          onPress={onSave}
          {...saveState}
        />
        <Button
          icon="paper-plane"
          label={t('draft.submit.action')}
          onPress={onSubmit}
          {...submitState}
        />
      </ButtonRow>
    </BottomBar>
  );
};

export default DraftActionBar;
