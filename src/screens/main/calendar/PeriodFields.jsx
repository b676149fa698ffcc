import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import SwitchRow from '../../../components/SwitchRow';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  isEndBeforeStart,
  moveStart,
  setAllDay,
  toEventTimes,
} from '../../../utils/eventRules';
import WallTimeFields from './WallTimeFields';

/** The `period` of the form `control`. `storedEvent` is the event being edited, if any. */
const PeriodFields = ({control, storedEvent}) => {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const validatePeriod = value =>
    isEndBeforeStart(toEventTimes(formatters, value, storedEvent))
      ? t('calendar.form.endBeforeStart')
      : true;
  const {
    field: {value: period, onChange},
    fieldState,
  } = useController({
    control,
    name: 'period',
    rules: {validate: validatePeriod},
  });

  return (
    <Card>
      <SwitchRow
        title={t('calendar.allDay')}
        value={period.allDay}
        onChange={allDay => onChange(setAllDay(period, allDay))}
      />
      <WallTimeFields
        dateLabel={t('calendar.form.startDate')}
        timeLabel={t('calendar.form.startTime')}
        hasTime={!period.allDay}
        value={period.start}
        onChange={start => onChange(moveStart(period, start))}
      />
      <WallTimeFields
        dateLabel={t('calendar.form.endDate')}
        timeLabel={t('calendar.form.endTime')}
        hasTime={!period.allDay}
        value={period.end}
        error={fieldState.error?.message}
        onChange={end => onChange({...period, end})}
      />
    </Card>
  );
};

export default PeriodFields;
