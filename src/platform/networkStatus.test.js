import NetInfo from '@react-native-community/netinfo';
import {createEmitter} from '../../dev/fakes/createEmitter';
import {createFakeNetworkStatus} from '../../dev/fakes/systemEvents';
import {createNetworkStatus} from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const createAdapter = (initialState = {isConnected: true}) => {
  const emitter = createEmitter();
  NetInfo.addEventListener.mockImplementation(listener => {
    listener(initialState);
    return emitter.subscribe(listener);
  });
  return {
    ...createNetworkStatus(),
    setConnected: isConnected => emitter.emit({isConnected}),
  };
};

describe.each([
  ['the adapter', () => createAdapter()],
  ['the fake', createFakeNetworkStatus],
])('the networkStatus contract: %s', (name, createSubject) => {
  it('reports the current state, then changes until the listener unsubscribes', () => {
    const subject = createSubject();
    const listener = jest.fn();
    const unsubscribe = subject.subscribe(listener);

    subject.setConnected(false);
    unsubscribe();
    subject.setConnected(true);

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('createNetworkStatus', () => {
  it.each([
    ['an intranet', {isConnected: true, isInternetReachable: false}],
    ['an unknown state', {isConnected: null}],
  ])('treats %s as connected', (description, state) => {
    const listener = jest.fn();

    createAdapter(state).subscribe(listener);

    expect(listener).toHaveBeenCalledWith(true);
  });

  it('turns off the reachability check, which contacts a third party', () => {
    createNetworkStatus();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});
