import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOnline} from '../redux/connectionSlice';
import {selectIsAppActive} from '../redux/lockSlice';
import {openRequested} from '../redux/notificationSlice';
import {receivePushMessage} from '../redux/pushThunks';
import {selectProfile} from '../redux/serverProfileSlice';
import {useServices} from './useServices';
import {useToast} from './useToast';

/** Listens to the PushChannel while the app is in the foreground, and shows its notices. */
export const usePushMessages = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  // Outside a screen this is the navigation container.
  const navigation = useNavigation();
  const {platform, apiClient} = useServices();
  const {showNotice} = useToast();
  const [channel] = useState(() => platform.createPushChannel(apiClient));
  const shouldListen = useSelector(
    state =>
      selectIsAppActive(state) &&
      selectIsOnline(state) &&
      selectProfile(state)?.eventsEnabled,
  );

  const handleMessage = useEffectEvent(async (type, id) => {
    const shouldShowNotice = await dispatch(receivePushMessage(type, id));
    // The open document shows its own change.
    if (
      shouldShowNotice &&
      navigation.getCurrentRoute()?.params?.documentId !== id
    ) {
      showNotice(t(`common.notices.${type}`), t('common.notices.open'), () =>
        dispatch(openRequested({type, id})),
      );
    }
  });

  useEffect(
    () => channel.onMessage((type, id) => handleMessage(type, id)),
    [channel],
  );

  useEffect(() => {
    if (!shouldListen) {
      return undefined;
    }
    channel.register();
    return () => channel.unregister();
  }, [channel, shouldListen]);
};
