import {createPollingPushChannel} from '../../src/api/pollingPushChannel';
import {createFakeBiometrics} from './biometrics';
import {createFakeClock} from './clock';
import {createEmitter} from './createEmitter';
import {createFakeFilePicker, createFakeFileSystem} from './files';
import {createFakePushChannel} from './pushChannel';
import {resolveOrganizationCode} from './resolveOrganizationCode';
import {createFakeAsyncStore, createFakeEncryptedStore} from './stores';
import {
  createFakeAppState,
  createFakeLinking,
  createFakeNetworkStatus,
} from './systemEvents';

const assertConnected = networkStatus => {
  if (!networkStatus.isConnected()) {
    throw new Error('The fake device has no connection');
  }
};

/** Fails `send` when the fake device has no connection, or loses it before the response. */
const requireConnection =
  (networkStatus, send) =>
  async (...parameters) => {
    assertConnected(networkStatus);
    const response = await send(...parameters);
    assertConnected(networkStatus);
    return response;
  };

/** One PushChannel that delivers the messages of all `channels`. */
const mergePushChannels = channels => {
  const emitter = createEmitter();
  channels.forEach(channel => channel.onMessage(emitter.emit));
  return {
    register: () => channels.forEach(channel => channel.register()),
    unregister: () => channels.forEach(channel => channel.unregister()),
    onMessage: emitter.subscribe,
  };
};

/**
 * A platform object for the preview and the tests. `createEntries(name)` returns
 * the Map-like storage of one fake, and `members` supplies locale, crypto,
 * WebView and DateTimePicker.
 */
export const createFakePlatform = ({transport, createEntries, ...members}) => {
  const clock = createFakeClock();
  const networkStatus = createFakeNetworkStatus();
  const fileSystem = createFakeFileSystem(createEntries('files'));
  const fakePushChannel = createFakePushChannel();
  return {
    secureStore: createFakeAsyncStore(createEntries('secureStore')),
    keyValueStore: createFakeAsyncStore(createEntries('keyValueStore')),
    encryptedStore: createFakeEncryptedStore(createEntries('encryptedStore')),
    biometrics: createFakeBiometrics(createEntries('biometrics')),
    certificatePinning: transport.certificatePinning,
    httpAdapter: requireConnection(networkStatus, transport.httpAdapter),
    fetchUnpinnedDiscovery: requireConnection(
      networkStatus,
      transport.fetchUnpinnedDiscovery,
    ),
    networkStatus,
    appState: createFakeAppState(),
    clock,
    fileSystem,
    filePicker: createFakeFilePicker(fileSystem),
    linking: createFakeLinking(),
    deviceInfo: {version: '1.0.0', buildNumber: '1'},
    resolveOrganizationCode,
    createPushChannel: apiClient =>
      mergePushChannels([
        createPollingPushChannel(apiClient, clock),
        fakePushChannel,
      ]),
    fakePushChannel,
    ...members,
  };
};
