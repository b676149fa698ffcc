import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ConnectionBanner from '../../../components/ConnectionBanner';
import ErrorNotice from '../../../components/ErrorNotice';
import FormTextField from '../../../components/FormTextField';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollContent from '../../../components/ScrollContent';
import {MAX_TITLE_LENGTH} from '../../../config/limits';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {findTitleProblem} from '../../../utils/draftRules';
import PeriodFields from './PeriodFields';
import ScopeField from './ScopeField';
import {useEventForm} from './useEventForm';

/** Edits `event`, or else a new event of `scope` on `date`. */
const EventForm = ({event, date, scope}) => {
  const {t} = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const scrollRef = useRef(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const {control, saveTask, isFinished, removeEvent, discardRequest} =
    useEventForm({event, date, scope});
  const isBusy = saveTask.isRunning || isFinished;

  const validateTitle = title => {
    const problem = findTitleProblem(title);
    return problem
      ? t(`calendar.form.titleProblems.${problem}`, {limit: MAX_TITLE_LENGTH})
      : true;
  };
  // The title is the first field, and the end is the last.
  const scrollToError = errors =>
    errors.title
      ? scrollRef.current.scrollTo({y: 0})
      : scrollRef.current.scrollToEnd();
  const confirmDelete = () => {
    Keyboard.dismiss();
    setIsConfirmingDelete(true);
  };

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(event ? 'calendar.form.editEvent' : 'calendar.newEvent')}
      />
      <ConnectionBanner />
      <ScrollContent
        ref={scrollRef}
        contentContainerStyle={isBusy && styles.busy}>
        <Card>
          <FormTextField
            control={control}
            name="title"
            rules={{validate: validateTitle}}
            label={t('calendar.form.title')}
            placeholder={t('calendar.form.titlePlaceholder')}
            isRequired
            returnKeyType="done"
          />
          <ScopeField control={control} />
        </Card>
        <PeriodFields control={control} storedEvent={event} />
      </ScrollContent>
      <BottomBar hint={!isOnline && t('common.offline.actionsDisabled')}>
        <ErrorNotice error={saveTask.error} />
        <ButtonRow>
          {event && (
            <Button
              variant="dangerOutline"
              label={t('calendar.delete.action')}
              isDisabled={!isOnline || isBusy}
              onPress={confirmDelete}
            />
          )}
          <Button
            label={t('calendar.form.save')}
            isDisabled={!isOnline}
            isLoading={isBusy}
            onPress={() => saveTask.run(scrollToError)}
          />
        </ButtonRow>
      </BottomBar>
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          icon="trash-outline"
          title={t('calendar.delete.title')}
          subtitle={event.title}
          message={t(
            event.scope === 'department'
              ? 'calendar.delete.departmentMessage'
              : 'calendar.delete.message',
          )}
          confirmLabel={t('calendar.delete.action')}
          onConfirm={removeEvent}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {discardRequest && (
        <ConfirmSheet
          isDestructive
          icon="close-circle-outline"
          title={t('calendar.discard.title')}
          message={t('calendar.discard.message')}
          confirmLabel={t('calendar.discard.action')}
          onConfirm={discardRequest.onConfirm}
          onClose={discardRequest.onCancel}
        />
      )}
    </Screen>
  );
};

export default EventForm;

const styles = StyleSheet.create({
  // An edit during a save would be lost when the form closes.
  busy: {pointerEvents: 'none'},
});
