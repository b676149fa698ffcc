import {useDeferredValue, useEffect, useEffectEvent, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import ScrollContent from '../../../components/ScrollContent';
import {SPACING} from '../../../theme/tokens';
import {needsDesktop} from '../../../utils/draftRules';
import ApprovalLineCard from './ApprovalLineCard';
import DraftActionBar from './DraftActionBar';
import DraftAttachmentsCard from './DraftAttachmentsCard';
import DraftFieldsCard from './DraftFieldsCard';
import DraftNotices from './DraftNotices';
import SubmitSheet from './SubmitSheet';
import {findInputName, useDraftForm} from './useDraftForm';
import {useDraftSelector} from './useDraftSelector';
import {useDraftSend} from './useDraftSend';
import {useErrorScroll} from './useErrorScroll';

// With the title, these fill the tallest phone.
const INITIAL_FIELD_COUNT = 8;

const DraftForm = ({draftId, isTemplateRemoved}) => {
  const {form, fields} = useDraftForm(draftId);
  const send = useDraftSend(draftId);
  const conflict = useDraftSelector(draftId, draft => draft.conflict);
  // A long form first renders only the fields that fit on the screen.
  const isFullyRendered = useDeferredValue(
    true,
    fields.length <= INITIAL_FIELD_COUNT,
  );
  const {scrollRef, contentRef, createAnchorRef, scrollToFirst} =
    useErrorScroll(isFullyRendered);
  const [isConfirming, setIsConfirming] = useState(false);
  const blocker =
    (isTemplateRemoved && 'templateRemoved') ||
    (needsDesktop({fields}) && 'desktopOnly');
  const serverErrors = Object.entries(send.error?.fieldErrors ?? {}).map(
    ([key, message]) => ({name: findInputName(key, fields), message}),
  );

  const showSendResult = useEffectEvent(() => {
    const inputErrors = serverErrors.filter(({name}) => name);
    inputErrors.forEach(({name, message}) => form.setError(name, {message}));
    if (conflict || inputErrors.length > 0) {
      scrollToFirst(conflict ? ['notices'] : inputErrors.map(({name}) => name));
    }
  });
  useEffect(() => showSendResult(), [send.error, conflict]);

  const validateForm = onValid => {
    Keyboard.dismiss();
    form.handleSubmit(onValid, errors => scrollToFirst(Object.keys(errors)))();
  };

  // Inputs are disabled during a request, while uploads can still be cancelled.
  const inputStyle = send.isRunning && styles.disabled;
  return (
    <>
      <ScrollContent ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.column}>
          <DraftNotices
            ref={createAnchorRef('notices')}
            draftId={draftId}
            blocker={blocker}
          />
          <View style={[styles.column, inputStyle]}>
            <DraftFieldsCard
              control={form.control}
              fields={
                isFullyRendered ? fields : fields.slice(0, INITIAL_FIELD_COUNT)
              }
              createAnchorRef={createAnchorRef}
            />
            {isFullyRendered && (
              <ApprovalLineCard
                ref={createAnchorRef('approvers')}
                control={form.control}
                draftId={draftId}
              />
            )}
          </View>
          <DraftAttachmentsCard
            ref={createAnchorRef('attachments')}
            form={form}
            draftId={draftId}
            isSending={send.isRunning}
          />
        </View>
      </ScrollContent>
      <DraftActionBar
        draftId={draftId}
        send={send}
        blocker={conflict ? 'conflict' : blocker}
        unmatchedMessages={serverErrors
          .filter(({name}) => !name)
          .map(({message}) => message)}
        onSave={() => validateForm(() => send.startSend('save'))}
        onSubmit={() => validateForm(() => setIsConfirming(true))}
        onRetry={() => validateForm(() => send.startSend(send.action))}
      />
      {isConfirming && (
        <SubmitSheet
          values={form.getValues()}
          onConfirm={() => {
            send.startSend('submit');
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DraftForm;

const styles = StyleSheet.create({
  column: {gap: SPACING.md},
  disabled: {opacity: 0.6, pointerEvents: 'none'},
});
