import {getEventDates} from '../../../utils/eventRules';
import {joinParts} from '../../../utils/text';

const MONTH_DAY = {month: 'short', day: 'numeric'};
const MONTH_DAY_TIME = {...MONTH_DAY, hour: 'numeric', minute: '2-digit'};

// Hermes lacks Intl.DateTimeFormat's formatRange.
const joinRange = (startText, endText) =>
  startText === endText ? startText : `${startText} – ${endText}`;

/** When `event` takes place, for its row. Dates appear only if it spans several days. */
export const describeEventTime = (t, formatters, event) => {
  const {firstDate, lastDate} = getEventDates(formatters, event);
  const isMultiDay = firstDate !== lastDate;
  if (event.allDay) {
    return joinParts(
      t('calendar.allDay'),
      isMultiDay &&
        joinRange(
          formatters.formatCalendarDate(firstDate, MONTH_DAY),
          formatters.formatCalendarDate(lastDate, MONTH_DAY),
        ),
    );
  }
  const formatBoundary = instant =>
    isMultiDay
      ? formatters.formatInstant(instant, MONTH_DAY_TIME)
      : formatters.formatTime(instant);
  return joinRange(formatBoundary(event.start), formatBoundary(event.end));
};
