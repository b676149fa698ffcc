import {createHash, X509Certificate} from 'node:crypto';
import https from 'node:https';
import path from 'node:path';
import tls from 'node:tls';

// Jest resolves axios's browser build, which ignores httpsAgent.
const nodeAxios = require(
  path.join(
    path.dirname(require.resolve('axios/package.json')),
    'dist/node/axios.cjs',
  ),
);

const CERTIFICATE_ERROR_CODE = /CERT|SIGNATURE|PIN_MISMATCH/;

const computePin = ({raw}) =>
  createHash('sha256')
    .update(
      new X509Certificate(raw).publicKey.export({type: 'spki', format: 'der'}),
    )
    .digest('base64');

/** Connects every host to the mock server's loopback port, and validates the chain against its CA. */
const createAgent = (server, checkServerIdentity) => {
  const agent = new https.Agent({keepAlive: true});
  agent.createConnection = ({host}) =>
    tls.connect({
      host: '127.0.0.1',
      port: server.httpsPort,
      servername: host,
      ca: server.caCertificate,
      checkServerIdentity,
    });
  return agent;
};

/** The network members of the platform object, over real TLS. `log` lists the calls in order. */
export const createNodeTransport = server => {
  const log = [];
  const unpinnedAgent = createAgent(server, tls.checkServerIdentity);
  const agents = [unpinnedAgent];
  const isCertificateError = error => CERTIFICATE_ERROR_CODE.test(error.code);

  return {
    log,
    close: () => agents.forEach(agent => agent.destroy()),

    certificatePinning: {
      applyPins: async (pinnedHost, hashes) => {
        log.push(`pin ${pinnedHost}`);
        const checkPin = certificate =>
          hashes.includes(computePin(certificate))
            ? undefined
            : Object.assign(new Error('The key is not pinned'), {
                code: 'PIN_MISMATCH',
              });
        agents.push(
          createAgent(
            server,
            (host, certificate) =>
              tls.checkServerIdentity(host, certificate) ??
              (host === pinnedHost ? checkPin(certificate) : undefined),
          ),
        );
      },
      requiresRestart: () => false,
      isCertificateError: async error => isCertificateError(error),
    },

    // As on a phone, a request goes out unpinned until pins are applied.
    httpAdapter: config => {
      log.push(`${config.method.toUpperCase()} ${config.url}`);
      return nodeAxios.getAdapter('http')({
        ...config,
        httpsAgent: agents.at(-1),
        proxy: false,
        maxRedirects: 0,
      });
    },

    fetchUnpinnedDiscovery: async (url, {headers, timeoutMs}) => {
      log.push(`unpinned GET ${url}`);
      try {
        const {status, data} = await nodeAxios({
          url,
          headers,
          adapter: 'http',
          timeout: timeoutMs,
          httpsAgent: unpinnedAgent,
          proxy: false,
          maxRedirects: 0,
          responseType: 'text',
          validateStatus: null,
        });
        return {status, text: data};
      } catch (error) {
        throw Object.assign(error, {
          isCertificateError: isCertificateError(error),
        });
      }
    },
  };
};
