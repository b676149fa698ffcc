import axios from 'axios';
import {URL} from 'react-native-url-polyfill';

const isMockHost = host => host.endsWith('.example');
const isMockUrl = url => isMockHost(new URL(url).hostname);

const createCertificateError = () =>
  Object.assign(new Error('The served key is not trusted'), {
    isCertificateError: true,
  });

/**
 * Sends `https://*.example` requests to the mock server's plain port at
 * `mockServerUrl`, after comparing the pins with the key that it serves.
 */
export const createMockTransport = mockServerUrl => {
  const xhrAdapter = axios.getAdapter('xhr');
  let pinnedKeyHashes = [];

  const fetchServedKey = async () =>
    (await axios.post(`${mockServerUrl}/controls/getServedKey`, [])).data
      .result;

  const toMockRequest = (url, headers) => {
    const {host, hostname, pathname, search} = new URL(url);
    if (!isMockHost(hostname)) {
      throw new Error(
        `The mock transport serves only .example hosts, not ${host}`,
      );
    }
    return {
      url: mockServerUrl + pathname + search,
      headers: {...headers, 'X-Forwarded-Host': host},
    };
  };

  return {
    certificatePinning: {
      applyPins: async (host, hashes) => {
        pinnedKeyHashes = hashes;
      },
      requiresRestart: () => false,
      isCertificateError: async error => error.isCertificateError === true,
    },

    httpAdapter: async config => {
      const mockRequest = toMockRequest(config.url, config.headers.toJSON());
      const {pin, isTrusted} = await fetchServedKey();
      if (!isTrusted || !pinnedKeyHashes.includes(pin)) {
        throw createCertificateError();
      }
      const response = await xhrAdapter({...config, ...mockRequest});
      return {...response, request: {responseURL: config.url}};
    },

    fetchUnpinnedDiscovery: async (url, {headers, timeoutMs}) => {
      const mockRequest = toMockRequest(url, headers);
      if (!(await fetchServedKey()).isTrusted) {
        throw createCertificateError();
      }
      const {status, data} = await axios({
        ...mockRequest,
        timeout: timeoutMs,
        responseType: 'text',
        validateStatus: null,
      });
      return {status, text: data};
    },
  };
};

/** Uses `mockTransport` for `.example` hosts only, so that a debug build still pins a real server. */
export const routeMockHosts = (mockTransport, nativeTransport) => {
  const selectByHost = host =>
    (isMockHost(host) ? mockTransport : nativeTransport).certificatePinning;
  const selectByUrl = url => (isMockUrl(url) ? mockTransport : nativeTransport);
  return {
    certificatePinning: {
      applyPins: (host, hashes) => selectByHost(host).applyPins(host, hashes),
      requiresRestart: (host, hashes) =>
        selectByHost(host).requiresRestart(host, hashes),
      isCertificateError: (error, host) =>
        selectByHost(host).isCertificateError(error, host),
    },
    httpAdapter: config => selectByUrl(config.url).httpAdapter(config),
    fetchUnpinnedDiscovery: (url, options) =>
      selectByUrl(url).fetchUnpinnedDiscovery(url, options),
  };
};
