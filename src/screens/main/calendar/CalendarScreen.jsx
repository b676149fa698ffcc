import {useCallback, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ConnectionBanner from '../../../components/ConnectionBanner';
import ErrorState from '../../../components/ErrorState';
import IconButton from '../../../components/IconButton';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SectionTitle from '../../../components/SectionTitle';
import SegmentedControl from '../../../components/SegmentedControl';
import TabHeader from '../../../components/TabHeader';
import {ROUTES} from '../../../config/routes';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme/tokens';
import {DAY_TITLE_FORMAT, getMonth} from '../../../utils/calendarMonth';
import EmptyDay from './EmptyDay';
import EventRow from './EventRow';
import {ALL_SCOPES, SCOPES} from './eventScopes';
import MonthCard from './MonthCard';
import MonthGrid from './MonthGrid';
import {useMonthEvents} from './useMonthEvents';
import {useToday} from './useToday';

const SCOPE_FILTERS = [ALL_SCOPES, ...SCOPES.map(({scope}) => scope)];

/** The param `reveal`, `{date, scope}`, brings a saved event into view. */
const CalendarScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const [scopeFilter, setScopeFilter] = useState(ALL_SCOPES);
  const {weeks, query, eventsByDate} = useMonthEvents(
    getMonth(selectedDate),
    scopeFilter,
  );

  const reveal = route.params?.reveal;
  useLayoutEffect(() => {
    if (reveal) {
      setSelectedDate(reveal.date);
      setScopeFilter(filter => (filter === reveal.scope ? filter : ALL_SCOPES));
    }
  }, [reveal]);

  const openNewEvent = () =>
    navigation.navigate(ROUTES.eventForm, {
      date: selectedDate,
      scope: scopeFilter === ALL_SCOPES ? 'personal' : scopeFilter,
    });
  const openEvent = useCallback(
    event => navigation.navigate(ROUTES.eventForm, {date: selectedDate, event}),
    [navigation, selectedDate],
  );
  const renderEvent = useCallback(
    ({item}) => <EventRow event={item} onOpen={openEvent} />,
    [openEvent],
  );

  // The API sends a month in one response, so this list has no next page.
  const dayList = {
    list: query.currentData,
    items: eventsByDate.get(selectedDate),
    error: query.isFetching ? undefined : query.error,
    retry: query.refetch,
    restart: query.refetch,
    hasNextPage: false,
  };
  const hasFailed = dayList.error && !dayList.list;

  const renderMonthCard = content => (
    <MonthCard
      today={today}
      selectedDate={selectedDate}
      onSelectDate={setSelectedDate}>
      {content}
    </MonthCard>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {renderMonthCard(
        <MonthGrid
          weeks={weeks}
          eventsByDate={eventsByDate}
          today={today}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />,
      )}
      <SectionTitle>
        {formatCalendarDate(selectedDate, DAY_TITLE_FORMAT)}
      </SectionTitle>
    </View>
  );

  return (
    <Screen>
      <TabHeader
        moduleKey="calendar"
        actions={
          <IconButton
            icon="add"
            size={28}
            color="onHeader"
            label={t('calendar.newEvent')}
            onPress={openNewEvent}
          />
        }>
        <SegmentedControl
          segments={SCOPE_FILTERS.map(value => ({
            value,
            label: t(`calendar.scopes.${value}`),
          }))}
          value={scopeFilter}
          onChange={setScopeFilter}
        />
      </TabHeader>
      <ConnectionBanner
        updatedAt={query.currentData && query.fulfilledTimeStamp}
      />
      {hasFailed ? (
        // The error replaces the grid, which would look like a month without events.
        <ScrollContent>
          {renderMonthCard(
            <ErrorState error={query.error} onRetry={query.refetch} />,
          )}
        </ScrollContent>
      ) : (
        <PagedList
          pagedList={dayList}
          renderItem={renderEvent}
          ListHeaderComponent={listHeader}
          emptyState={
            <EmptyDay scopeFilter={scopeFilter} onAdd={openNewEvent} />
          }
        />
      )}
    </Screen>
  );
};

export default CalendarScreen;

const styles = StyleSheet.create({
  listHeader: {gap: SPACING.md, marginBottom: SPACING.sm + 2},
});
