import {useMemo} from 'react';
import {useListCalendarEventsQuery} from '../../../api/calendarApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  getRequestRange,
  groupEventsByDate,
  listDays,
  listWeeks,
} from '../../../utils/calendarMonth';
import {ALL_SCOPES} from './eventScopes';

/** The `weeks` of `month`, their `query`, and the events that pass `scopeFilter` as `eventsByDate`. */
export const useMonthEvents = (month, scopeFilter) => {
  const formatters = useFormatters();
  const weeks = useMemo(() => listWeeks(month), [month]);
  const days = useMemo(
    () => listDays(formatters, weeks.flat()),
    [formatters, weeks],
  );
  const query = useListCalendarEventsQuery(getRequestRange(formatters, days));
  const events = query.currentData;
  const eventsByDate = useMemo(
    () =>
      groupEventsByDate(
        (events ?? []).filter(({scope}) =>
          [ALL_SCOPES, scope].includes(scopeFilter),
        ),
        days,
      ),
    [events, scopeFilter, days],
  );
  return {weeks, query, eventsByDate};
};
