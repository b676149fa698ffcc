import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTES} from '../../../config/routes';
import {useToast} from '../../../hooks/useToast';
import {selectSend} from '../../../redux/draftActivitySlice';
import {sendDraft} from '../../../redux/draftSendThunks';

/** The send state of a draft, and `startSend(action)`. Once the server has the draft, its document replaces the drafting screens. */
export const useDraftSend = draftId => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {showSuccess, showError} = useToast();
  const send = useSelector(state => selectSend(state, draftId));
  const {documentId} = send;

  useEffect(() => {
    if (isFocused && documentId) {
      navigation.reset({
        index: 1,
        routes: [
          navigation.getState().routes[0],
          {name: ROUTES.documentDetail, params: {documentId}},
        ],
      });
    }
  }, [isFocused, documentId, navigation]);

  const startSend = async action => {
    try {
      const {status} = await dispatch(sendDraft(draftId, action));
      showSuccess(t(status === 'draft' ? 'draft.saved' : 'draft.submitted'));
    } catch (error) {
      // The screen shows the failure itself, unless the user has left it.
      if (!navigation.isFocused() && error.code !== 'cancelled') {
        showError(error);
      }
    }
  };

  return {...send, startSend};
};
