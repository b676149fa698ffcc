import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import ErrorNotice from '../../../components/ErrorNotice';
import PullToRefresh from '../../../components/PullToRefresh';
import ScrollContent from '../../../components/ScrollContent';
import {selectMemberId} from '../../../redux/sessionSlice';
import {SPACING} from '../../../theme/tokens';
import ActionSheet from './ActionSheet';
import DocumentActionBar from './DocumentActionBar';
import DocumentContent from './DocumentContent';
import {useDocumentActions} from './useDocumentActions';

/** A document that has loaded, with its actions and their confirmation. */
const LoadedDocument = ({document, queue, onRefresh, onOpenNext}) => {
  const memberId = useSelector(selectMemberId);
  const actions = useDocumentActions(document, memberId);
  const commentForm = useForm({defaultValues: {comment: ''}});

  const selectAction = action => {
    commentForm.clearErrors();
    actions.openConfirmation(action);
  };

  return (
    <>
      {actions.conflict && (
        <View style={styles.conflict}>
          <ErrorNotice tone="warning" error={actions.conflict} />
        </View>
      )}
      {/* The key returns an edited document to its top. */}
      <ScrollContent
        key={document.contentVersion}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}>
        <DocumentContent document={document} memberId={memberId} />
      </ScrollContent>
      <DocumentActionBar
        document={document}
        memberId={memberId}
        queue={queue}
        completedAction={actions.completedAction}
        onSelectAction={selectAction}
        onOpenNext={onOpenNext}
      />
      {actions.openAction && (
        <ActionSheet
          action={actions.openAction}
          document={document}
          memberId={memberId}
          form={commentForm}
          onConfirm={actions.confirmAction}
          onOpenNext={onOpenNext}
          onClose={actions.closeConfirmation}
        />
      )}
    </>
  );
};

export default LoadedDocument;

const styles = StyleSheet.create({
  conflict: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
});
