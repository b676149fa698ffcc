const {randomUUID} = require('node:crypto');
const fixtures = require('../fixtures/calendarEvents.json');
const {HttpError} = require('../HttpError');

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
// The organizations are in Korea, which has no daylight-saving time.
const UTC_OFFSET = {text: '+09:00', durationMs: 9 * HOUR_MS};

const toCalendarDate = time => new Date(time).toISOString().slice(0, 10);
const addDays = (date, dayCount) =>
  toCalendarDate(Date.parse(date) + dayCount * DAY_MS);
const getToday = () => toCalendarDate(Date.now() + UTC_OFFSET.durationMs);
const toInstant = (date, time) => `${date}T${time}:00${UTC_OFFSET.text}`;

/** A fixture has one occurrence for each of `daysFromToday`. With `dayCount` it is all-day. */
const expandFixture = ({
  daysFromToday,
  dayCount,
  startTime,
  endTime,
  ...content
}) =>
  daysFromToday.map(dayOffset => {
    const date = addDays(getToday(), dayOffset);
    const times = dayCount
      ? {allDay: true, start: date, end: addDays(date, dayCount)}
      : {
          allDay: false,
          start: toInstant(date, startTime),
          end: toInstant(date, endTime),
        };
    return {id: randomUUID(), ...content, ...times};
  });

/** The organization's events by id. The first use seeds them. */
const getEvents = organization => {
  organization.calendarEvents ??= new Map(
    fixtures.flatMap(expandFixture).map(event => [event.id, event]),
  );
  return organization.calendarEvents;
};

/** A department event belongs to the department of its owner. */
const isVisibleTo = ({members}, {ownerId, scope}, memberId) =>
  ownerId === memberId ||
  (scope === 'department' &&
    members.get(ownerId).deptId === members.get(memberId).deptId);

/** An end is exclusive, but an event with no duration overlaps the range that holds its start. */
const overlapsRange = ({allDay, start, end}, {from, to}) => {
  const [startTime, endTime, fromTime, toTime] = [start, end, from, to].map(
    text => Date.parse(allDay ? text.slice(0, 10) : text),
  );
  return startTime < toTime && (endTime > fromTime || startTime >= fromTime);
};

const listEvents = (organization, memberId, range) =>
  [...getEvents(organization).values()].filter(
    event =>
      isVisibleTo(organization, event, memberId) && overlapsRange(event, range),
  );

const presentEvent = ({ownerId, ...event}, memberId) => ({
  ...event,
  editable: ownerId === memberId,
});

const requireEditableEvent = (organization, eventId, memberId) => {
  const event = getEvents(organization).get(eventId);
  if (!event || !isVisibleTo(organization, event, memberId)) {
    throw new HttpError(404, 'not_found');
  }
  if (event.ownerId !== memberId) {
    throw new HttpError(403, 'forbidden');
  }
  return event;
};

/** Checks what the contract's schema cannot express. */
const validateEvent = ({title, allDay, start, end}) => {
  const fieldErrors = {};
  if (!title.trim()) {
    fieldErrors.title = {ko: '제목을 입력해 주세요.', en: 'Enter a title.'};
  }
  if ([start, end].some(text => text.includes('T') === allDay)) {
    fieldErrors.allDay = {
      ko: '종일 일정은 날짜로, 그 밖의 일정은 일시로 지정해야 합니다.',
      en: 'An all-day event takes dates, and any other event takes instants.',
    };
  } else if (allDay ? end <= start : Date.parse(end) < Date.parse(start)) {
    fieldErrors.end = {
      ko: '종료 일시가 시작 일시보다 빠릅니다.',
      en: 'The end is before the start.',
    };
  }
  if (Object.keys(fieldErrors).length > 0) {
    throw new HttpError(422, 'validation_failed', {fieldErrors});
  }
};

const storeEvent = (
  organization,
  {id = randomUUID(), ownerId, scope, title, allDay, start, end},
) => {
  const event = {id, ownerId, scope, title, allDay, start, end};
  getEvents(organization).set(id, event);
  return event;
};

module.exports = {
  addDays,
  getEvents,
  getToday,
  listEvents,
  presentEvent,
  requireEditableEvent,
  storeEvent,
  toInstant,
  validateEvent,
};
