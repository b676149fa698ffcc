import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {ROUTES} from '../../../config/routes';

/** Returns `openDraft(draftId)`. The stack never holds two forms, which could overwrite each other's text. */
export const useOpenDraft = () => {
  const navigation = useNavigation();
  return useCallback(
    draftId => navigation.navigate(ROUTES.draftForm, {draftId}, {pop: true}),
    [navigation],
  );
};
