const {createOrganization} = require('../createOrganization');
const [organizationFixture] = require('../fixtures/organizations.json');
const {createCalendarControls} = require('../moduleControls/calendar');
const {
  getToday,
  listEvents,
  requireEditableEvent,
  validateEvent,
} = require('./calendarEvents');

const JANUARY_15 = {
  from: '2027-01-15T00:00:00-08:00',
  to: '2027-01-16T00:00:00-08:00',
};
const EVENT = {
  title: 'Fair',
  allDay: true,
  start: '2027-01-15',
  end: '2027-01-16',
};

let organization;
let controls;

beforeEach(() => {
  organization = createOrganization(organizationFixture);
  controls = createCalendarControls(() => organization);
  controls.clearCalendarEvents();
});

it.each([
  ['personal', 'jiwoo.kim', 1],
  ['personal', 'harin.noh', 0],
  ['department', 'harin.noh', 1],
  ['department', 'minjun.park', 0],
])(
  'lists a %s event of jiwoo.kim for %s %i times',
  (scope, memberId, count) => {
    controls.addCalendarEvent({...EVENT, scope});

    expect(listEvents(organization, memberId, JANUARY_15)).toHaveLength(count);
  },
);

it('compares an all-day event with the dates written in the range', () => {
  controls.addCalendarEvent({...EVENT, start: '2027-01-16', end: '2027-01-17'});

  expect(listEvents(organization, 'jiwoo.kim', JANUARY_15)).toEqual([]);
});

it.each([
  ['harin.noh', 'forbidden'],
  ['minjun.park', 'not found'],
])('refuses an edit by %s as %s', (memberId, message) => {
  const eventId = controls.addCalendarEvent({...EVENT, scope: 'department'});

  expect(() => requireEditableEvent(organization, eventId, memberId)).toThrow(
    message,
  );
});

it.each([{title: ' '}, {end: '2027-01-15'}, {allDay: false}])(
  'refuses an event with %j',
  changes => {
    expect(() => validateEvent({...EVENT, ...changes})).toThrow(
      'validation failed',
    );
  },
);

it('adds generated events to the current month', () => {
  controls.addCalendarEvents({count: 500});

  const months = controls
    .listCalendarEvents()
    .map(({start}) => start.slice(0, 7));
  expect(months).toEqual(Array(500).fill(getToday().slice(0, 7)));
});
