import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOnline} from '../redux/connectionSlice';
import {selectIsAppActive, selectIsInUse} from '../redux/lockSlice';
import {openRequested} from '../redux/notificationSlice';
import {receivePushMessage} from '../redux/pushThunks';
import {selectProfile} from '../redux/serverProfileSlice';
import {useServices} from './useServices';
import {useToast} from './useToast';

/** Listens to the PushChannel while the app is in the foreground, and shows the latest notice once it is unlocked. */
export const usePushMessages = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  // Outside a screen this is the navigation container.
  const navigation = useNavigation();
  const {platform, apiClient} = useServices();
  const {showNotice} = useToast();
  const [channel] = useState(() => platform.createPushChannel(apiClient));
  const [latestMessage, setLatestMessage] = useState(null);
  const isInUse = useSelector(selectIsInUse);
  const shouldListen = useSelector(
    state =>
      selectIsAppActive(state) &&
      selectIsOnline(state) &&
      selectProfile(state)?.eventsEnabled,
  );

  useEffect(
    () =>
      channel.onMessage(async (type, id) => {
        if (await dispatch(receivePushMessage(type, id))) {
          setLatestMessage({type, id});
        }
      }),
    [channel, dispatch],
  );

  const showMessage = useEffectEvent(message => {
    setLatestMessage(null);
    // The open document shows its own change.
    if (navigation.getCurrentRoute()?.params?.documentId !== message.id) {
      showNotice(
        t(`common.notices.${message.type}`),
        t('common.notices.open'),
        () => dispatch(openRequested(message)),
      );
    }
  });

  useEffect(() => {
    if (latestMessage && isInUse) {
      showMessage(latestMessage);
    }
  }, [latestMessage, isInUse]);

  useEffect(() => {
    if (!shouldListen) {
      return undefined;
    }
    channel.register();
    return () => channel.unregister();
  }, [channel, shouldListen]);
};
