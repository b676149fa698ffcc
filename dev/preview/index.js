import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import App from '../../src/App';
import {createPreviewPlatform} from './createPreviewPlatform';

const platform = createPreviewPlatform();
// The control panel and the browser tests drive the fakes through this.
window.platform = platform;

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {platform}),
);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
