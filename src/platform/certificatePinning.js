import {Platform} from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import {
  addSslPinningErrorListener,
  initializeSslPinning,
} from 'react-native-ssl-public-key-pinning';
import {isCertificateMessage} from './isCertificateMessage';

// On iOS the pinning event can arrive after the request has failed.
const EVENT_TIMEOUT_MS = 300;

const readNativeMessage = error => {
  try {
    return error.request.responseText;
  } catch {
    // The getter throws when responseType is blob.
    return '';
  }
};

const toPinSetKey = hashes => [...new Set(hashes)].sort().join();

export const createCertificatePinning = () => {
  const appliedPinsByHost = new Map();
  const failureTimesByHost = new Map();

  addSslPinningErrorListener(({serverHostname}) =>
    failureTimesByHost.set(serverHostname, performance.now()),
  );

  return {
    applyPins: async (host, hashes) => {
      const publicKeyHashes = [...new Set(hashes)];
      if (publicKeyHashes.length === 0) {
        throw new Error(
          `No pins for ${host}: an empty list disables pinning on Android`,
        );
      }
      if (publicKeyHashes.length === 1) {
        // TrustKit requires two distinct pins. A random one matches no key.
        publicKeyHashes.push(QuickCrypto.randomBytes(32).toString('base64'));
      }
      await initializeSslPinning({
        [host]: {includeSubdomains: false, publicKeyHashes},
      });
      appliedPinsByHost.set(host, toPinSetKey(hashes));
    },

    /** iOS reuses the TLS session of a contacted host, so it would not check new pins. */
    requiresRestart: (host, hashes) =>
      Platform.OS === 'ios' &&
      appliedPinsByHost.has(host) &&
      appliedPinsByHost.get(host) !== toPinSetKey(hashes),

    isCertificateError: async (error, host) => {
      if (isCertificateMessage(readNativeMessage(error))) {
        return true;
      }
      const failureTime = performance.now();
      await new Promise(resolve => setTimeout(resolve, EVENT_TIMEOUT_MS));
      return failureTimesByHost.get(host) >= failureTime - EVENT_TIMEOUT_MS;
    },
  };
};
