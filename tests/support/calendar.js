import {act, fireEvent, screen} from '@testing-library/react-native';
import {waitForSheetToClose} from './user';

const FRIDAY_MORNING = '2027-01-15T08:20:00+09:00';

export const BUDGET_REVIEW = {
  title: 'Budget review',
  start: '2027-01-15T14:00:00+09:00',
  end: '2027-01-15T15:30:00+09:00',
};

/** Jiwoo Kim can see this event, but not edit it. */
export const STAFF_MEETING = {
  title: 'Staff meeting',
  scope: 'department',
  ownerId: 'harin.noh',
  start: '2027-01-15T10:00:00+09:00',
  end: '2027-01-15T11:00:00+09:00',
};

/** Presses the last control with this label. A query by role is slow beside the month grid. */
export const tapLabel = async label => {
  const controls = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.press(controls.at(-1)));
};

/** Opens the Calendar tab at the instant `now`, on a server that has only `events`. */
export const openCalendar = async (
  app,
  {events = [], now = FRIDAY_MORNING, timeZone} = {},
) => {
  app.usePhone({timeZone});
  app.platform.clock.shiftWallClock(Date.parse(now) - Date.now());
  app.server.clearCalendarEvents();
  events.forEach(app.server.addCalendarEvent);
  await app.launchSignedIn();
  await tapLabel('Calendar');
};

/** Picks `value`, a date or a date with a time, for the field `label`. The form's pickers run in UTC. */
export const pickValue = async (label, value) => {
  await tapLabel(new RegExp(`^${label},`));
  const picker = await screen.findByTestId('date-time-picker');
  await act(async () => picker.props.onChange(new Date(value)));
  await tapLabel('Done');
  await waitForSheetToClose();
};
