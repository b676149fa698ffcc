const {localize} = require('../localize');

/**
 * Adds `response.reply(body)`, which localizes `body`, or answers 204 without
 * one, and replays the response to a repeated Idempotency-Key. Write handlers
 * are synchronous, so a concurrent duplicate always finds the first response.
 */
const addReply = (request, response, next) => {
  const {idempotentResponses} = request.organization;
  const idempotencyKey = request.get('Idempotency-Key');
  const responseKey = idempotencyKey && `${request.memberId}/${idempotencyKey}`;
  const sendBody = body =>
    body ? response.json(body) : response.status(204).end();

  if (idempotentResponses.has(responseKey)) {
    sendBody(idempotentResponses.get(responseKey));
    return;
  }
  response.reply = body => {
    const localizedBody = localize(body, request.language);
    if (responseKey) {
      idempotentResponses.set(responseKey, localizedBody);
    }
    sendBody(localizedBody);
  };
  next();
};

module.exports = {addReply};
