import {createFakePlatform} from '../fakes/createFakePlatform';
import {createMockTransport} from '../mockTransport';
import {createBrowserEntries} from './browserEntries';
import PreviewDateTimePicker from './PreviewDateTimePicker';
import PreviewWebView from './PreviewWebView';

const chooseFiles = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: true,
    });
    const readFile = async file => ({
      name: file.name,
      mimeType: file.type || undefined,
      bytes: await file.arrayBuffer(),
    });
    input.onchange = () => resolve(Promise.all([...input.files].map(readFile)));
    input.oncancel = () => resolve([]);
    input.click();
  });

const saveFile = (bytes, name, type) =>
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(new Blob([bytes], {type})),
    download: name,
  }).click();

export const createPreviewPlatform = () => {
  const platform = createFakePlatform({
    transport: createMockTransport(`${location.origin}/mock-server`),
    createEntries: createBrowserEntries,
    crypto: window.crypto,
    locale: {
      getLanguageTag: () =>
        sessionStorage.getItem('languageTag') ?? navigator.language,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    WebView: PreviewWebView,
    DateTimePicker: PreviewDateTimePicker,
  });
  platform.filePicker.chooseFiles = chooseFiles;
  platform.fileSystem.openFile = async (path, mimeType) =>
    saveFile(
      platform.fileSystem.readBytes(path),
      path.split('/').pop(),
      mimeType,
    );
  return platform;
};
