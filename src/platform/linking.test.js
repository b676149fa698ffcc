import {Linking} from 'react-native';
import {createEmitter} from '../../dev/fakes/createEmitter';
import {createFakeLinking} from '../../dev/fakes/systemEvents';
import {linking} from './linking';

const DOCUMENT_URL = 'dojang://approval/42';

const createAdapter = () => {
  const emitter = createEmitter();
  const subject = {...linking, openedUrls: [], receiveUrl: emitter.emit};
  Linking.getInitialURL.mockImplementation(async () => subject.initialUrl);
  Linking.openURL.mockImplementation(async url => subject.openedUrls.push(url));
  Linking.addEventListener.mockImplementation((type, listener) => ({
    remove: emitter.subscribe(url => type === 'url' && listener({url})),
  }));
  return subject;
};

describe.each([
  ['the adapter', createAdapter],
  ['the fake', createFakeLinking],
])('the linking contract: %s', (name, createSubject) => {
  it('hands a URL to the system', async () => {
    const subject = createSubject();

    await subject.openUrl('tel:0212345678');

    expect(subject.openedUrls).toEqual(['tel:0212345678']);
  });

  it('reads the URL that launched the app', async () => {
    const subject = createSubject();
    subject.initialUrl = DOCUMENT_URL;

    expect(await subject.getInitialUrl()).toBe(DOCUMENT_URL);
  });

  it('reports URLs until the listener unsubscribes', () => {
    const subject = createSubject();
    const listener = jest.fn();
    const unsubscribe = subject.subscribe(listener);

    subject.receiveUrl(DOCUMENT_URL);
    unsubscribe();
    subject.receiveUrl('dojang://approval/43');

    expect(listener.mock.calls).toEqual([[DOCUMENT_URL]]);
  });
});
