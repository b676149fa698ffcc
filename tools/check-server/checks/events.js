const {formatValue, Violation} = require('../Violation');

// Events about other items can arrive first, each in a response of its own.
const MAX_POLL_COUNT = 5;

const pollEvents = ({api, approver}, parameters) =>
  api.callOperation('pollEvents', {session: approver, parameters});

/** Resolves to the approver's current cursor, or to undefined when events cannot be checked. */
const fetchEventCursor = async context => {
  const {report, discovery} = context;
  if (!discovery.eventsEnabled) {
    report.skipRule('events', 'discovery has no eventsEnabled');
    return undefined;
  }
  const response = await report.checkRule('read-routes', () =>
    pollEvents(context),
  );
  return response?.body.cursor;
};

/** `cursor` is from before the submission of the document with `id`. */
const checkEvents = (context, cursor, {id}) =>
  context.report.checkRule('events', async () => {
    let after = cursor;
    for (let pollCount = 1; ; pollCount += 1) {
      const {request, body} = await pollEvents(context, {after});
      if (body.items.some(item => item.type === 'approval' && item.id === id)) {
        return;
      }
      if (body.items.length === 0 || pollCount === MAX_POLL_COUNT) {
        throw new Violation({
          request,
          expected: `items to include ${formatValue({type: 'approval', id})}`,
          actual: formatValue(body.items),
        });
      }
      after = body.cursor;
    }
  });

module.exports = {checkEvents, fetchEventCursor};
