import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from '../src/App';
import {createNativePlatform} from '../src/platform/createNativePlatform';
import {resolveOrganizationCode} from './fakes/resolveOrganizationCode';
import {MOCK_SERVER_PORT} from './mockServerPort';
import {createMockTransport, routeMockHosts} from './mockTransport';

const nativePlatform = createNativePlatform();
const mockTransport = createMockTransport(
  `http://localhost:${MOCK_SERVER_PORT}`,
);

const platform = {
  ...nativePlatform,
  ...routeMockHosts(mockTransport, nativePlatform),
  resolveOrganizationCode: code =>
    resolveOrganizationCode(code) ??
    nativePlatform.resolveOrganizationCode(code),
};

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {platform}),
);
