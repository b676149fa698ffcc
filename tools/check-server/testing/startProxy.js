const {once} = require('node:events');
const https = require('node:https');
const {buffer} = require('node:stream/consumers');

const FORWARDED_HEADERS = [
  'authorization',
  'content-type',
  'idempotency-key',
  'accept-language',
];
const RETURNED_HEADERS = ['cache-control', 'content-type'];

const pickHeaders = (headers, names) =>
  Object.fromEntries(
    Object.entries(headers).filter(([name]) => names.includes(name)),
  );

// A body is a parsed value when it is JSON, and otherwise a Buffer.
const decodeBody = (bytes, headers) =>
  headers['content-type']?.includes('json') ? JSON.parse(bytes) : bytes;
const encodeBody = body =>
  Buffer.isBuffer(body) ? body : JSON.stringify(body);

/**
 * A TLS proxy on loopback in front of the mock server, with which a test changes any
 * request or response. `handleRequest(request, forward)` resolves to `{status, headers, body}`.
 */
const startProxy = async (server, handleRequest) => {
  const forwardRequest = async ({method, url, headers, body}) => {
    const response = await fetch(`http://127.0.0.1:${server.httpPort}${url}`, {
      method,
      headers: {
        ...pickHeaders(headers, FORWARDED_HEADERS),
        'x-forwarded-host': headers.host,
      },
      body: method === 'GET' ? undefined : encodeBody(body),
    });
    const responseHeaders = pickHeaders(
      Object.fromEntries(response.headers),
      RETURNED_HEADERS,
    );
    return {
      status: response.status,
      headers: responseHeaders,
      body: decodeBody(
        Buffer.from(await response.arrayBuffer()),
        responseHeaders,
      ),
    };
  };

  const proxy = https.createServer(
    server.keys.A,
    async (incoming, outgoing) => {
      const {method, url, headers} = incoming;
      const request = {
        method,
        url,
        headers,
        body: decodeBody(await buffer(incoming), headers),
      };
      const response = await handleRequest(request, changes =>
        forwardRequest({...request, ...changes}),
      );
      outgoing
        .writeHead(response.status, response.headers)
        .end(encodeBody(response.body));
    },
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return proxy;
};

module.exports = {startProxy};
