const {
  addDays,
  getEvents,
  getToday,
  storeEvent,
  toInstant,
} = require('../domain/calendarEvents');

const MAX_MONTH_LENGTH = 31;
const FIRST_HOUR = 10;
const HOUR_COUNT = 8;

const listDatesOfCurrentMonth = () => {
  const month = getToday().slice(0, 7);
  return Array.from({length: MAX_MONTH_LENGTH}, (_, dayIndex) =>
    addDays(`${month}-01`, dayIndex),
  ).filter(date => date.startsWith(month));
};

const createCalendarControls = getOrganization => {
  const controls = {
    /** Stores an event and returns its id. `content` needs `title`, `start` and `end`. Only `ownerId` can edit it. */
    addCalendarEvent: content =>
      storeEvent(getOrganization(), {
        ownerId: 'jiwoo.kim',
        scope: 'personal',
        allDay: false,
        ...content,
      }).id,

    /** Adds "Event 1" to "Event `count`" for jiwoo.kim, spread over the current month or all on `date`. */
    addCalendarEvents: ({count, date}) => {
      const dates = date ? [date] : listDatesOfCurrentMonth();
      for (let index = 0; index < count; index += 1) {
        const eventDate = dates[index % dates.length];
        const hour = FIRST_HOUR + Math.floor((index / count) * HOUR_COUNT);
        controls.addCalendarEvent({
          title: `Event ${index + 1}`,
          scope: index % 3 === 0 ? 'department' : 'personal',
          start: toInstant(eventDate, `${hour}:00`),
          end: toInstant(eventDate, `${hour}:45`),
        });
      }
    },

    listCalendarEvents: () => [...getEvents(getOrganization()).values()],

    clearCalendarEvents: () => getEvents(getOrganization()).clear(),
  };
  return controls;
};

module.exports = {createCalendarControls};
