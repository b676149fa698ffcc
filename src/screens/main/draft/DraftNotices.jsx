import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Notice from '../../../components/Notice';
import {SPACING} from '../../../theme/tokens';
import ConflictCard from './ConflictCard';
import {useDraftSelector} from './useDraftSelector';

/** What the user needs to know before editing. `blocker` is desktopOnly, templateRemoved or false. */
const DraftNotices = ({ref, draftId, blocker}) => {
  const {t} = useTranslation();
  const conflict = useDraftSelector(draftId, draft => draft.conflict);
  const rejection = useDraftSelector(draftId, draft => draft.rejection);
  const droppedValues = useDraftSelector(draftId, draft => draft.droppedValues);
  const isLineSimplified = useDraftSelector(
    draftId,
    draft => draft.isLineSimplified,
  );
  if (
    !conflict &&
    !blocker &&
    !rejection &&
    !isLineSimplified &&
    droppedValues.length === 0
  ) {
    return null;
  }
  return (
    <View ref={ref} collapsable={false} style={styles.notices}>
      {conflict && <ConflictCard draftId={draftId} conflict={conflict} />}
      {blocker && (
        <Notice
          tone="warning"
          title={t(`draft.${blocker}.title`)}
          message={t(`draft.${blocker}.message`)}
        />
      )}
      {rejection && (
        <Notice
          tone="danger"
          title={t('draft.rejectedBy', {name: rejection.approverName})}
          message={rejection.comment}
        />
      )}
      {isLineSimplified && (
        <Notice
          tone="warning"
          title={t('draft.simplifiedLine.title')}
          message={t('draft.simplifiedLine.message')}
        />
      )}
      {droppedValues.length > 0 && (
        <Notice
          tone="warning"
          title={t('draft.droppedValues')}
          message={droppedValues
            .map(({label, value}) => `${label}: ${value}`)
            .join('\n')}
        />
      )}
    </View>
  );
};

export default DraftNotices;

const styles = StyleSheet.create({notices: {gap: SPACING.md}});
