const {Router} = require('express');
const {
  getEvents,
  listEvents,
  presentEvent,
  requireEditableEvent,
  storeEvent,
  validateEvent,
} = require('../domain/calendarEvents');
const {requireModule} = require('../middleware/requireModule');

const router = Router();

const saveEvent = ({organization, memberId, body}, id) => {
  validateEvent(body);
  const event = storeEvent(organization, {...body, id, ownerId: memberId});
  return presentEvent(event, memberId);
};

router.use('/calendar', requireModule('calendar'));

router.get('/calendar/events', ({organization, memberId, query}, response) =>
  response.reply({
    items: listEvents(organization, memberId, query).map(event =>
      presentEvent(event, memberId),
    ),
  }),
);

router.post('/calendar/events', (request, response) =>
  response.reply(saveEvent(request)),
);

router.put('/calendar/events/:id', (request, response) => {
  const {organization, params, memberId} = request;
  const {id} = requireEditableEvent(organization, params.id, memberId);
  response.reply(saveEvent(request, id));
});

router.delete(
  '/calendar/events/:id',
  ({organization, params, memberId}, response) => {
    const {id} = requireEditableEvent(organization, params.id, memberId);
    getEvents(organization).delete(id);
    response.reply();
  },
);

module.exports = router;
