import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {createEvent, deleteEvent, updateEvent} from '../../../api/calendarApi';
import {ROUTES} from '../../../config/routes';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePlatform} from '../../../hooks/useServices';
import {useToast} from '../../../hooks/useToast';
import {
  createDefaultPeriod,
  findDateOfEvent,
  hasEventContent,
  toEventTimes,
  toPeriod,
} from '../../../utils/eventRules';
import {createRandomId} from '../../../utils/random';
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
  const {clock, crypto} = usePlatform();
  const {showSuccess} = useToast();
  const [writeId] = useState(() => createRandomId(crypto));
  const eventIdRef = useRef(event?.id);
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

  const saveEvent = async content => {
    if (!eventIdRef.current) {
      const createdEvent = await dispatch(createEvent(writeId, content));
      eventIdRef.current = createdEvent.id;
      if (hasEventContent(createdEvent, content)) {
        return createdEvent;
      }
    }
    return dispatch(updateEvent(eventIdRef.current, content));
  };

  const saveValues = async values => {
    Keyboard.dismiss();
    const savedEvent = await saveEvent({
      title: normalizeText(values.title),
      scope: values.scope,
      ...toEventTimes(formatters, values.period, event),
    });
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
      onConfirm: () => navigation.dispatch(blockedAction),
      onCancel: () => setBlockedAction(null),
    },
  };
};
