import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {deleteEvent, saveEvent} from '../../../api/calendarApi';
import {ROUTES} from '../../../config/routes';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePlatform} from '../../../hooks/useServices';
import {useToast} from '../../../hooks/useToast';
import {
  createDefaultPeriod,
  findDateOfEvent,
  toEventTimes,
  toPeriod,
} from '../../../utils/eventRules';
import {normalizeText} from '../../../utils/text';

/**
 * Edits `event`, or else a new event of `scope` on `date`. It closes the screen
 * after a write, and holds any other attempt to leave with changes in `discardRequest`.
 */
export const useEventForm = ({event, date, scope}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const formatters = useFormatters();
  const {clock} = usePlatform();
  const {showSuccess} = useToast();
  const [blockedAction, setBlockedAction] = useState(null);
  // The Calendar tab's params, once the server has confirmed a write.
  const [exitParams, setExitParams] = useState(null);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      title: event?.title ?? '',
      scope: event?.scope ?? scope,
      period: event
        ? toPeriod(formatters, event)
        : createDefaultPeriod(formatters, date, clock.now()),
    },
    mode: 'onChange',
  });

  // This covers the header's button, Android's Back and iOS's swipe.
  usePreventRemove(formState.isDirty && !exitParams, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // A notification may have opened another screen above this one during the write.
  useEffect(() => {
    if (exitParams && isFocused) {
      navigation.popTo(ROUTES.home, {
        screen: ROUTES.calendarTab,
        params: exitParams,
      });
    }
  }, [exitParams, isFocused, navigation]);

  const saveValues = async values => {
    Keyboard.dismiss();
    const savedEvent = await dispatch(
      saveEvent(event?.id, {
        title: normalizeText(values.title),
        scope: values.scope,
        ...toEventTimes(formatters, values.period, event),
      }),
    );
    showSuccess(t('calendar.form.saved'));
    setExitParams({
      reveal: {
        date: findDateOfEvent(formatters, savedEvent, date),
        scope: savedEvent.scope,
      },
    });
  };

  return {
    control,
    saveTask: useAsyncTask(onInvalid => handleSubmit(saveValues, onInvalid)()),
    isFinished: exitParams !== null,
    removeEvent: async () => {
      await dispatch(deleteEvent(event.id));
      showSuccess(t('calendar.delete.done'));
      setExitParams({});
    },
    discardRequest: blockedAction && {
      confirm: () => navigation.dispatch(blockedAction),
      cancel: () => setBlockedAction(null),
    },
  };
};
