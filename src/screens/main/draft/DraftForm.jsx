import {useEffect, useEffectEvent, useState} from 'react';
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

const DraftForm = ({draftId, isTemplateRemoved}) => {
  const {form, fields} = useDraftForm(draftId);
  const send = useDraftSend(draftId);
  const conflict = useDraftSelector(draftId, draft => draft.conflict);
  const {scrollRef, contentRef, createAnchorRef, scrollToFirst} =
    useErrorScroll();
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
    scrollToFirst(conflict ? ['notices'] : inputErrors.map(({name}) => name));
  });
  useEffect(() => showSendResult(), [send.error, conflict]);

  const validateThen = onValid => {
    Keyboard.dismiss();
    form.handleSubmit(onValid, errors => scrollToFirst(Object.keys(errors)))();
  };

  // Inputs are frozen during a request, while uploads can still be cancelled.
  const inputStyle = send.isRunning && styles.frozen;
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
              fields={fields}
              createAnchorRef={createAnchorRef}
            />
            <ApprovalLineCard
              ref={createAnchorRef('approvers')}
              control={form.control}
              draftId={draftId}
            />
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
        send={send}
        blocker={conflict ? 'conflict' : blocker}
        unplacedMessages={serverErrors
          .filter(({name}) => !name)
          .map(({message}) => message)}
        onSave={() => validateThen(() => send.start('save'))}
        onSubmit={() => validateThen(() => setIsConfirming(true))}
        onRetry={() => validateThen(() => send.start(send.action))}
      />
      {isConfirming && (
        <SubmitSheet
          values={form.getValues()}
          onConfirm={() => {
            send.start('submit');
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
  frozen: {opacity: 0.6, pointerEvents: 'none'},
});
