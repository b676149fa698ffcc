import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {isCertificateMessage} from './isCertificateMessage';

// iOS reports a certificate that App Transport Security refuses as an SSL or TLS error.
// Android uses those words for a dropped connection too.
const isIosTlsMessage = message =>
  Platform.OS === 'ios' && /SSL|TLS/.test(message);

/**
 * Makes the one request that precedes pinning. It uses blob-util's connection,
 * because iOS would reuse the unpinned TLS session for later axios requests.
 */
export const fetchUnpinnedDiscovery = async (url, {headers, timeoutMs}) => {
  try {
    const response = await ReactNativeBlobUtil.config({
      followRedirect: false,
      timeout: timeoutMs,
    }).fetch('GET', url, headers);
    return {status: response.info().status, text: await response.text()};
  } catch (error) {
    throw Object.assign(error, {
      isCertificateError:
        isCertificateMessage(error.message) || isIosTlsMessage(error.message),
    });
  }
};
