const {randomUUID} = require('node:crypto');
const {hasParameter} = require('./contract');

const encodeBody = async body => {
  if (body === undefined) {
    return {};
  }
  const encoded =
    body instanceof FormData ? new Response(body) : Response.json(body);
  return {
    contentType: encoded.headers.get('Content-Type'),
    bytes: Buffer.from(await encoded.arrayBuffer()),
  };
};

/** `parameters` holds the path and query parameters by name. */
const buildPath = (operation, parameters) => {
  const path = operation.path.replace(/\{(\w+)\}/g, (match, name) =>
    encodeURIComponent(parameters[name]),
  );
  const query = new URLSearchParams(
    operation.parameters
      .filter(
        ({in: location, name}) => location === 'query' && name in parameters,
      )
      .map(({name}) => [name, parameters[name]]),
  ).toString();
  return query ? `${path}?${query}` : path;
};

/** Builds the request that the app would send for `operation`. */
const buildRequest = async (
  operation,
  {session, parameters = {}, body, idempotencyKey = randomUUID()},
) => {
  const {contentType, bytes} = await encodeBody(body);
  return {
    method: operation.method,
    path: buildPath(operation, parameters),
    bytes,
    headers: {
      Accept: 'application/json, */*',
      'Accept-Language': 'ko',
      ...(contentType && {'Content-Type': contentType}),
      ...(session && {Authorization: `Bearer ${session.accessToken}`}),
      ...(hasParameter(operation, 'Idempotency-Key') && {
        'Idempotency-Key': idempotencyKey,
      }),
    },
  };
};

module.exports = {buildRequest};
