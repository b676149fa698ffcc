const {Router} = require('express');
const {HttpError} = require('../HttpError');

const LONG_POLL_TIMEOUT_MS = 25 * 1000;

const router = Router();

// The cursor is the number of events published so far.
router.get('/events', ({organization, memberId, query}, response) => {
  const {events, eventEmitter, settings} = organization;
  if (!settings.eventsEnabled) {
    throw new HttpError(403, 'module_disabled');
  }
  const startIndex = Number(query.after ?? events.length);
  if (!(startIndex >= 0 && startIndex <= events.length)) {
    throw new HttpError(410, 'cursor_expired');
  }
  const listEvents = () =>
    events
      .slice(startIndex)
      .filter(event => event.memberIds.includes(memberId))
      .map(({type, id}) => ({type, id}));
  const stopWaiting = () => {
    clearTimeout(timer);
    eventEmitter.off('published', sendNewEvents);
  };
  const sendEvents = () => {
    stopWaiting();
    response.reply({cursor: String(events.length), items: listEvents()});
  };
  const sendNewEvents = () => {
    if (query.after === undefined || listEvents().length > 0) {
      sendEvents();
    }
  };
  const timer = setTimeout(sendEvents, LONG_POLL_TIMEOUT_MS);
  timer.unref();
  eventEmitter.on('published', sendNewEvents);
  response.on('close', stopWaiting);
  sendNewEvents();
});

module.exports = router;
