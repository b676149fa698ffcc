import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ConfirmSheet from '../../../components/ConfirmSheet';
import {ROUTES} from '../../../config/routes';
import {useToast} from '../../../hooks/useToast';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {deleteSavedDraft, editSavedDraft} from '../../../redux/draftThunks';
import {useOpenDraft} from './useOpenDraft';

const SavedDraftBar = ({document}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openDraft = useOpenDraft();
  const {showSuccess, showError} = useToast();
  const isOnline = useSelector(selectIsOnline);
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteDraft = async () => {
    try {
      await dispatch(deleteSavedDraft(document.id));
      showSuccess(t('draft.delete.done'));
      // A form for the deleted draft can be under this screen.
      navigation.popTo(ROUTES.home);
    } catch (error) {
      if (error.status !== 409) {
        throw error;
      }
      // The refreshed document replaces this bar and its sheet.
      showError(error);
    }
  };

  return (
    <BottomBar hint={!isOnline && t('draft.delete.offline')}>
      <ButtonRow>
        <Button
          variant="dangerOutline"
          label={t('draft.delete.action')}
          isDisabled={!isOnline}
          onPress={() => setIsDeleting(true)}
        />
        <Button
          icon="create-outline"
          label={t('draft.editAndSubmit')}
          onPress={() => openDraft(dispatch(editSavedDraft(document)))}
        />
      </ButtonRow>
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          icon="trash-outline"
          title={t('draft.delete.title')}
          subtitle={document.title}
          message={t('draft.delete.message')}
          confirmLabel={t('draft.delete.action')}
          onConfirm={deleteDraft}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </BottomBar>
  );
};

export default SavedDraftBar;
