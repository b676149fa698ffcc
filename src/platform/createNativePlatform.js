import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import QuickCrypto from 'react-native-quick-crypto';
import {WebView} from 'react-native-webview';
import {createPollingPushChannel} from '../api/pollingPushChannel';
import organizations from '../config/organizations.json';
import {createCodeResolver} from '../utils/serverAddress';
import {appState} from './appState';
import {createBiometrics} from './biometrics';
import {createCertificatePinning} from './certificatePinning';
import {clock} from './clock';
import DateTimePicker from './DateTimePicker';
import {getDeviceInfo} from './deviceInfo';
import {createEncryptedStore} from './encryptedStore';
import {fetchUnpinnedDiscovery} from './fetchUnpinnedDiscovery';
import {filePicker} from './filePicker';
import {fileSystem} from './fileSystem';
import {linking} from './linking';
import {locale} from './locale';
import {createNetworkStatus} from './networkStatus';
import {createSecureStore} from './secureStore';

/** Everything that needs a device. docs/architecture.md describes each member. */
export const createNativePlatform = () => ({
  secureStore: createSecureStore(),
  keyValueStore: AsyncStorage,
  encryptedStore: createEncryptedStore(),
  crypto: QuickCrypto,
  biometrics: createBiometrics(),
  certificatePinning: createCertificatePinning(),
  httpAdapter: axios.getAdapter('xhr'),
  fetchUnpinnedDiscovery,
  networkStatus: createNetworkStatus(),
  appState,
  clock,
  fileSystem,
  filePicker,
  linking,
  locale,
  deviceInfo: getDeviceInfo(),
  resolveOrganizationCode: createCodeResolver(organizations),
  createPushChannel: apiClient => createPollingPushChannel(apiClient, clock),
  WebView,
  DateTimePicker,
});
