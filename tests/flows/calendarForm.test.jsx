import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  BUDGET_REVIEW,
  openCalendar,
  pickValue,
  STAFF_MEETING,
  tapLabel,
} from '../support/calendar';
import {setUpApp} from '../support/setUpApp';
import {typeInto, waitForSheetToClose} from '../support/user';

const app = setUpApp();

const startNewEvent = async (title, options) => {
  await openCalendar(app, options);
  await tapLabel('New event');
  await typeInto('Title', title);
};

const openEvent = async event => {
  await openCalendar(app, {events: [event]});
  await tapLabel(new RegExp(`^${event.title},`));
};

const turnOnAllDay = () =>
  act(async () =>
    fireEvent(screen.getByLabelText('All day'), 'valueChange', true),
  );

const waitForFormToClose = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Title').length).toBe(0));

const saveEvent = async () => {
  await tapLabel('Save');
  await waitForFormToClose();
};

const deleteEvent = async () => {
  await tapLabel('Delete');
  await screen.findByText('Delete this event?');
  await tapLabel('Delete');
};

describe('a new event', () => {
  it('is stored with the offset of the phone, and shown on its day', async () => {
    await startNewEvent(' Interview ', {timeZone: 'America/Los_Angeles'});
    await pickValue('Start date', '2027-03-14');
    await pickValue('Start time', '2027-03-14T10:30Z');

    await saveEvent();

    expect(
      await screen.findByLabelText('Interview, 10:30 AM – 11:30 AM, Personal'),
    ).toBeOnTheScreen();
    expect(app.server.listCalendarEvents()).toMatchObject([
      {
        title: 'Interview',
        start: '2027-03-14T10:30:00-07:00',
        end: '2027-03-14T11:30:00-07:00',
      },
    ]);
  });

  it.each(['Asia/Seoul', 'America/Los_Angeles'])(
    'keeps the picked all-day dates in %s',
    async timeZone => {
      await startNewEvent('Fair', {timeZone});
      await turnOnAllDay();
      await pickValue('Start date', '2027-01-30');
      await pickValue('End date', '2027-02-01');

      await saveEvent();

      expect(app.server.listCalendarEvents()).toMatchObject([
        {allDay: true, start: '2027-01-30', end: '2027-02-02'},
      ]);
    },
  );

  it('is shown although the filter would have hidden it', async () => {
    await openCalendar(app);
    await tapLabel('Personal');
    await tapLabel('New event');
    await typeInto('Title', 'Workshop');
    await tapLabel('Schedule, Personal');
    await tapLabel('Department');
    await screen.findByLabelText('Schedule, Department');

    await saveEvent();

    expect(
      await screen.findByLabelText(/^Workshop, .*, Department$/),
    ).toBeOnTheScreen();
  });

  it('is not sent with a blank title', async () => {
    await openCalendar(app);
    await tapLabel('New event');

    await tapLabel('Save');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
    expect(app.server.listRequests('POST /calendar')).toEqual([]);
  });

  it('is not sent with an end before the start', async () => {
    await startNewEvent('Interview');
    await pickValue('End time', '2027-01-15T08:00Z');

    await tapLabel('Save');

    expect(
      await screen.findByText('The end can’t be before the start'),
    ).toBeOnTheScreen();
    expect(app.server.listRequests('POST /calendar')).toEqual([]);
  });

  it('keeps what was typed after a failed save', async () => {
    await startNewEvent('Interview');
    app.server.addFault({
      route: 'POST /calendar',
      status: 500,
      code: 'server_error',
    });

    await tapLabel('Save');

    expect(
      await screen.findByText('The server has a problem'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Interview')).toBeOnTheScreen();
  });

  it('lasts one day when All day is turned on for an hour that ends at midnight', async () => {
    await startNewEvent('Fair', {now: '2027-01-15T22:20:00+09:00'});
    await turnOnAllDay();

    await saveEvent();

    expect(app.server.listCalendarEvents()).toMatchObject([
      {start: '2027-01-15', end: '2027-01-16'},
    ]);
  });
});

describe('a new event whose response was lost', () => {
  beforeEach(async () => {
    await startNewEvent('Interview');
    app.server.addFault({route: 'POST /calendar', dropResponse: true});
    await tapLabel('Save');
    await screen.findByText('Server unreachable');
  });

  it('is stored once when the save is repeated', async () => {
    await saveEvent();

    expect(app.server.listCalendarEvents()).toHaveLength(1);
  });

  it('is stored once, with an edit made before the next save', async () => {
    await typeInto('Title', 'Second interview');

    await saveEvent();

    expect(app.server.listCalendarEvents()).toMatchObject([
      {title: 'Second interview'},
    ]);
  });

  it('is stored once when the first save of the edit fails', async () => {
    await typeInto('Title', 'Second interview');
    app.server.addFault({
      route: 'PUT /calendar',
      status: 500,
      code: 'server_error',
    });
    await tapLabel('Save');
    await screen.findByText('The server has a problem');

    await saveEvent();

    expect(app.server.listCalendarEvents()).toMatchObject([
      {title: 'Second interview'},
    ]);
  });
});

describe('an existing event', () => {
  it('shows its new title even if the refresh fails', async () => {
    await openEvent(BUDGET_REVIEW);
    await typeInto('Title', 'Budget sign-off');
    app.server.addFault({route: 'GET /calendar', status: 500, count: 10});

    await saveEvent();

    expect(await screen.findByText('Budget sign-off')).toBeOnTheScreen();
    expect(screen.queryByText('Budget review')).toBeNull();
    expect(app.server.listCalendarEvents()).toMatchObject([
      {...BUDGET_REVIEW, title: 'Budget sign-off'},
    ]);
  });

  it('is deleted after a confirmation', async () => {
    await openEvent(BUDGET_REVIEW);

    await deleteEvent();

    expect(await screen.findByText('No events on this day')).toBeOnTheScreen();
    expect(app.server.listCalendarEvents()).toEqual([]);
  });

  it('counts as deleted when another device deleted it first', async () => {
    await openEvent(BUDGET_REVIEW);
    app.server.clearCalendarEvents();

    await deleteEvent();

    expect(await screen.findByText('No events on this day')).toBeOnTheScreen();
  });

  it('opens read-only when it is not editable', async () => {
    await openEvent(STAFF_MEETING);

    expect(
      await screen.findByText(/^This event is read only/),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Title|Save|Delete)$/)).toBeNull();
  });

  it('cannot be saved or deleted offline, and says why', async () => {
    await openEvent(BUDGET_REVIEW);

    await app.setConnected(false);

    expect(
      await screen.findByText(/^Connect to your organization/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
    expect(screen.getByLabelText('Delete')).toBeDisabled();
  });
});

describe('the date dialog of Android', () => {
  beforeEach(async () => {
    await openCalendar(app);
    const {DateTimePicker} = app.platform;
    app.platform.DateTimePicker = props => <DateTimePicker {...props} />;
    app.platform.DateTimePicker.isDialog = true;
    await tapLabel('New event');
    await tapLabel(/^Start date,/);
    await screen.findByTestId('date-time-picker');
  });

  const countDialogs = () =>
    screen.queryAllByTestId('date-time-picker', {includeHiddenElements: true})
      .length;

  it('closes under the lock', async () => {
    await app.leaveAndReturn(301 * 1000);

    expect(countDialogs()).toBe(0);
  });

  it('closes when a link opens a document', async () => {
    await app.openLink('dojang://approval/ups');

    await screen.findByLabelText('Approve');
    expect(countDialogs()).toBe(0);
  });
});

describe('leaving the form', () => {
  it('asks nothing without changes', async () => {
    await openEvent(BUDGET_REVIEW);

    await tapLabel('Close');

    expect(await screen.findByText('January 2027')).toBeOnTheScreen();
  });

  it('keeps the changes when the question is cancelled', async () => {
    await startNewEvent('Interview');
    await tapLabel('Close');

    await tapLabel('Cancel');

    await waitForSheetToClose();
    expect(screen.getByDisplayValue('Interview')).toBeOnTheScreen();
  });

  it('drops the changes on Discard', async () => {
    await startNewEvent('Interview');
    await tapLabel('Close');

    await tapLabel('Discard');

    expect(await screen.findByText('No events on this day')).toBeOnTheScreen();
  });

  it('asks after a swipe back on iOS', async () => {
    await startNewEvent('Interview');
    const [nativeScreen] = screen.UNSAFE_getAllByProps({
      preventNativeDismiss: true,
    });

    await act(async () =>
      nativeScreen.props.onNativeDismissCancelled({
        nativeEvent: {dismissCount: 1},
      }),
    );

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('gives way to the unavailable panel when the module is turned off', async () => {
    await startNewEvent('Interview');
    app.server.updateSettings({modules: {calendar: false}});

    await app.leaveAndReturn();
    await screen.findByText('Not yet available for your organization');
    await tapLabel('Back');

    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  });
});
