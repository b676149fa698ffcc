import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import ConfirmSheet from '../../../components/ConfirmSheet';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {selectSend} from '../../../redux/draftActivitySlice';
import {applyTemplate, discardDraft} from '../../../redux/draftThunks';
import DraftForm from './DraftForm';
import {useDraftSelector} from './useDraftSelector';
import {useTemplates} from './useTemplates';

/** Edits the local draft `route.params.draftId`. */
const DraftFormScreen = ({navigation, route}) => {
  const {draftId} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {currentData: serverTemplates, fulfilledTimeStamp} = useTemplates();
  const template = useDraftSelector(draftId, draft => draft.template);
  const revision = useDraftSelector(draftId, draft => draft.templateRevision);
  const isPersistent = useDraftSelector(draftId, draft => draft.isPersistent);
  const isSending = useSelector(state => selectSend(state, draftId).isRunning);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const serverTemplate = serverTemplates?.find(({id}) => id === template.id);

  useEffect(() => {
    if (serverTemplate) {
      // After a failure the draft keeps its own template until the next fetch.
      dispatch(applyTemplate(draftId, serverTemplate)).catch(() => {});
    }
  }, [dispatch, draftId, serverTemplate, fulfilledTimeStamp]);

  const discardAndClose = async () => {
    await dispatch(discardDraft(draftId));
    navigation.goBack();
  };

  return (
    <Screen>
      <ScreenHeader
        title={template.name}
        action={
          isPersistent && (
            <IconButton
              icon="trash-outline"
              size={22}
              color="onHeader"
              label={t('draft.discard.action')}
              isDisabled={isSending}
              onPress={() => setIsDiscarding(true)}
            />
          )
        }
      />
      <DraftForm
        key={`${draftId}/${revision}`}
        draftId={draftId}
        isTemplateRemoved={Boolean(serverTemplates) && !serverTemplate}
      />
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          icon="trash-outline"
          title={t('draft.discard.title')}
          message={t('draft.discard.message')}
          confirmLabel={t('draft.discard.confirm')}
          onConfirm={discardAndClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
};

export default DraftFormScreen;
