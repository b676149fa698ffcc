import {screen} from '@testing-library/react-native';
import {
  BUDGET_REVIEW,
  openCalendar,
  STAFF_MEETING,
  tapLabel,
} from '../support/calendar';
import {setUpApp} from '../support/setUpApp';
import {getList, pullToRefresh} from '../support/user';

const app = setUpApp();

const MINUTE_MS = 60 * 1000;

const listRowTitles = () => getList().props.data.map(({title}) => title);

describe('the month view', () => {
  it('marks today and lists its events in order of time', async () => {
    await openCalendar(app, {events: [BUDGET_REVIEW, STAFF_MEETING]});

    expect(
      await screen.findByLabelText('Friday, January 15, Today, 2 events'),
    ).toBeSelected();
    expect(listRowTitles()).toEqual(['Staff meeting', 'Budget review']);
    expect(
      screen.getByLabelText('Budget review, 2:00 PM – 3:30 PM, Personal'),
    ).toBeOnTheScreen();
  });

  it('filters the marks and the list by schedule', async () => {
    await openCalendar(app, {events: [BUDGET_REVIEW, STAFF_MEETING]});

    await tapLabel('Department');

    await screen.findByLabelText('Friday, January 15, Today, 1 event');
    expect(listRowTitles()).toEqual(['Staff meeting']);
  });

  it('returns from another month with Today', async () => {
    await openCalendar(app, {events: [BUDGET_REVIEW]});
    await tapLabel('Previous month');
    await screen.findByText('December 2026');

    await tapLabel('Today');

    expect(await screen.findByText('Budget review')).toBeOnTheScreen();
  });

  it('moves the mark of today at midnight', async () => {
    await openCalendar(app, {now: '2027-01-15T23:58:00+09:00'});
    await screen.findByText('No events on this day');

    await app.advanceClock(2 * MINUTE_MS);

    expect(
      await screen.findByLabelText('Saturday, January 16, Today'),
    ).toBeOnTheScreen();
  });

  it('shows a new event after a pull to refresh', async () => {
    await openCalendar(app);
    await screen.findByText('No events on this day');
    app.server.addCalendarEvent(BUDGET_REVIEW);

    await pullToRefresh();

    expect(await screen.findByText('Budget review')).toBeOnTheScreen();
  });

  it('marks the month as out of date after a failed refresh', async () => {
    await openCalendar(app, {events: [BUDGET_REVIEW]});
    await screen.findByText('Budget review');
    app.server.addFault({route: 'GET /calendar', status: 500});

    await app.leaveAndReturn();

    expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
  });

  it('lists an event of an unknown scope', async () => {
    app.server.addFault({
      route: 'GET /calendar',
      rewriteBody: ({items}) => ({items: [{...items[0], scope: 'campus'}]}),
    });
    await openCalendar(app, {events: [BUDGET_REVIEW]});

    expect(
      await screen.findByLabelText(/^Budget review, .*, Other$/),
    ).toBeOnTheScreen();
  });

  it('mounts only the first rows of a day with 500 events', async () => {
    await openCalendar(app);
    await screen.findByText('No events on this day');
    app.server.addCalendarEvents({count: 500, date: '2027-01-15'});

    await pullToRefresh();

    await screen.findByLabelText('Friday, January 15, Today, 500 events');
    expect(screen.getAllByText(/^Event \d+$/).length).toBeLessThan(20);
  });
});

describe('dates', () => {
  it.each([
    ['Asia/Seoul', 'Friday, January 15', '2:00 PM – 3:30 PM'],
    ['America/Los_Angeles', 'Thursday, January 14', '9:00 PM – 10:30 PM'],
  ])(
    'shows a timed event in %s on %s',
    async (timeZone, dayTitle, timeText) => {
      await openCalendar(app, {timeZone, events: [BUDGET_REVIEW]});

      expect(await screen.findByText(timeText)).toBeOnTheScreen();
      expect(
        screen.getByLabelText(`${dayTitle}, Today, 1 event`),
      ).toBeOnTheScreen();
    },
  );

  it('shows the clock times on both sides of a daylight-saving change', async () => {
    await openCalendar(app, {
      timeZone: 'America/Los_Angeles',
      now: '2027-03-14T12:00:00-07:00',
      events: [
        {
          title: 'Backup',
          start: '2027-03-14T09:30:00Z',
          end: '2027-03-14T10:30:00Z',
        },
      ],
    });

    expect(await screen.findByText('1:30 AM – 3:30 AM')).toBeOnTheScreen();
  });

  it('shows an event that crosses the end of a month in the next month', async () => {
    await openCalendar(app, {
      timeZone: 'America/Los_Angeles',
      events: [
        {title: 'Fair', allDay: true, start: '2027-01-29', end: '2027-02-03'},
      ],
    });

    await tapLabel('Next month');

    expect(
      await screen.findByText('All day · Jan 29 – Feb 2'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Tuesday, February 2, 1 event'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday, February 3')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('offers to add an event on an empty day', async () => {
    await openCalendar(app, {events: [BUDGET_REVIEW]});
    await tapLabel('Wednesday, January 20');

    await tapLabel('Add an event');

    expect(
      await screen.findByLabelText('Start date, Jan 20, 2027'),
    ).toBeOnTheScreen();
  });

  it('loads the month on Retry after an error', async () => {
    app.server.addFault({
      route: 'GET /calendar',
      status: 500,
      code: 'server_error',
    });
    await openCalendar(app, {events: [BUDGET_REVIEW]});
    await screen.findByText('The server has a problem');

    await tapLabel('Retry');

    expect(await screen.findByText('Budget review')).toBeOnTheScreen();
  });

  it('shows an error for an all-day event without calendar dates', async () => {
    app.server.addFault({
      route: 'GET /calendar',
      rewriteBody: ({items}) => ({items: [{...items[0], allDay: true}]}),
    });
    await openCalendar(app, {events: [BUDGET_REVIEW]});

    expect(
      await screen.findByText('Unexpected answer from the server'),
    ).toBeOnTheScreen();
  });

  it('keeps the loaded month under the offline banner', async () => {
    await openCalendar(app, {events: [BUDGET_REVIEW]});
    await screen.findByText('Budget review');

    await app.setConnected(false);
    await app.leaveAndReturn();

    expect(await screen.findByText('Offline – read only')).toBeOnTheScreen();
    expect(screen.getByText('Budget review')).toBeOnTheScreen();
  });

  it('makes no request while the module is disabled', async () => {
    app.server.updateSettings({modules: {calendar: false}});
    await openCalendar(app);

    expect(
      await screen.findByText('Not yet available for your organization'),
    ).toBeOnTheScreen();
    expect(app.server.listRequests('/calendar')).toEqual([]);
  });
});
