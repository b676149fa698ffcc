import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import {ROUTES} from '../../../config/routes';
import {resolveConflict} from '../../../redux/draftThunks';

/** Says why the server refused a draft's edits, and offers the actions that resolve the conflict. */
const ConflictCard = ({draftId, conflict: {code, documentId}}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <Card>
      <Notice
        tone="warning"
        title={t(`draft.conflicts.${code}.title`)}
        message={t(`draft.conflicts.${code}.message`)}
      />
      {code !== 'not_found' && (
        <Button
          label={t('draft.conflicts.openDocument')}
          onPress={() => navigation.push(ROUTES.documentDetail, {documentId})}
        />
      )}
      <Button
        variant="secondary"
        label={t(
          code === 'document_changed'
            ? 'draft.conflicts.keepMine'
            : 'draft.conflicts.useAsNew',
        )}
        onPress={() => dispatch(resolveConflict(draftId))}
      />
    </Card>
  );
};

export default ConflictCard;
