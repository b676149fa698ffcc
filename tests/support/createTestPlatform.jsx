import {webcrypto} from 'node:crypto';
import {View} from 'react-native';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {createNodeTransport} from './nodeTransport';

const REDUCED_ITERATION_COUNT = 1000;

/** Node's WebCrypto with fewer PBKDF2 iterations. pinLock.test.js runs the full count. */
const testCrypto = {
  getRandomValues: bytes => webcrypto.getRandomValues(bytes),
  subtle: {
    ...Object.fromEntries(
      ['importKey', 'encrypt', 'decrypt', 'digest'].map(name => [
        name,
        webcrypto.subtle[name].bind(webcrypto.subtle),
      ]),
    ),
    deriveBits: (algorithm, ...rest) =>
      webcrypto.subtle.deriveBits(
        {...algorithm, iterations: REDUCED_ITERATION_COUNT},
        ...rest,
      ),
  },
};

// Tests read these components' props, and fire their events.
const TestWebView = webViewProps => (
  <View testID="web-view" {...webViewProps} />
);
const TestDateTimePicker = pickerProps => (
  <View testID="date-time-picker" {...pickerProps} />
);

/** One phone. Its stores outlast a relaunch of the app. */
export const createTestPlatform = (
  server,
  {languageTag = 'en-US', timeZone = 'Asia/Seoul'} = {},
) => {
  const transport = createNodeTransport(server);
  return createFakePlatform({
    transport,
    createEntries: () => new Map(),
    crypto: testCrypto,
    locale: {getLanguageTag: () => languageTag, getTimeZone: () => timeZone},
    WebView: TestWebView,
    DateTimePicker: TestDateTimePicker,
    transportLog: transport.log,
    closeTransport: transport.close,
  });
};
