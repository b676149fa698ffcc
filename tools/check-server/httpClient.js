const {once} = require('node:events');
const https = require('node:https');
const {isIP} = require('node:net');
const tls = require('node:tls');

const REQUEST_TIMEOUT_MS = 30 * 1000;
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

const readBytes = async stream => {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new Error(`the body exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
};

/** A root certificate is its own `issuerCertificate`. */
const listChain = certificate =>
  [undefined, certificate].includes(certificate.issuerCertificate)
    ? [certificate]
    : [certificate, ...listChain(certificate.issuerCertificate)];

/**
 * The checker's only access to the network. It connects to the host and port of
 * `baseUrl` alone, uses no proxy and follows no redirect.
 */
const createHttpClient = ({baseUrl, ca, timeoutMs = REQUEST_TIMEOUT_MS}) => {
  const url = new URL(baseUrl);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const connectionOptions = {
    host,
    port: Number(url.port || 443),
    servername: isIP(host) ? undefined : host,
    ca,
    minVersion: 'TLSv1.2',
    // Overrides NODE_TLS_REJECT_UNAUTHORIZED, because passwords are sent.
    rejectUnauthorized: true,
  };
  const agent = new https.Agent({keepAlive: true});

  /** Runs `task(signal)`, and replaces the error of an abort with one that names the timeout. */
  const runWithTimeout = async task => {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await task(signal);
    } catch (error) {
      throw signal.aborted ? new Error(`timeout after ${timeoutMs} ms`) : error;
    }
  };

  return {
    /** Resolves to the validated chain, the server's certificate first. */
    fetchCertificateChain: () =>
      runWithTimeout(async signal => {
        const socket = tls.connect(connectionOptions);
        try {
          await once(socket, 'secureConnect', {signal});
          return listChain(socket.getPeerCertificate(true));
        } finally {
          socket.destroy();
        }
      }),

    /** `path` starts at the origin. Resolves to `{status, headers, bytes}`. */
    sendRequest: ({method, path, headers, bytes}) =>
      runWithTimeout(async signal => {
        const response = await new Promise((resolve, reject) =>
          https
            .request(
              {...connectionOptions, agent, method, path, headers, signal},
              resolve,
            )
            .on('error', reject)
            .end(bytes),
        );
        return {
          status: response.statusCode,
          headers: response.headers,
          bytes: await readBytes(response),
        };
      }),

    close: () => agent.destroy(),
  };
};

module.exports = {createHttpClient};
