import {useState} from 'react';
import {useFormatters} from '../hooks/useFormatters';
import {usePlatform} from '../hooks/useServices';
import {
  formatAsCalendarDate,
  isCalendarDate,
  parseCalendarDate,
} from '../utils/formatters';
import DateTimeSheet from './DateTimeSheet';
import PickerField from './PickerField';

/** Picks a calendar date, `YYYY-MM-DD`. The picker runs in UTC, so no time zone shifts the date. */
const DateField = ({value, suggestedValue, onChange, ...fieldProps}) => {
  const {clock} = usePlatform();
  const {formatCalendarDate, toCalendarDate} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const initialDate =
    [value, suggestedValue].find(isCalendarDate) ?? toCalendarDate(clock.now());
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        text={
          value &&
          formatCalendarDate(value, {
            year: 'numeric',
            month: 'short',
            day: 'numeric',
          })
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          title={fieldProps.label}
          mode="date"
          timeZone="UTC"
          initialValue={parseCalendarDate(initialDate)}
          onSelect={date => onChange(formatAsCalendarDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateField;
