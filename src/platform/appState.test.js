import {AppState} from 'react-native';
import {createEmitter} from '../../dev/fakes/createEmitter';
import {createFakeAppState} from '../../dev/fakes/systemEvents';
import {appState} from './appState';

const createAdapter = () => {
  const emitter = createEmitter();
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: emitter.subscribe(state => type === 'change' && listener(state)),
  }));
  return {
    ...appState,
    setState: state => {
      AppState.currentState = state;
      emitter.emit(state);
    },
  };
};

describe.each([
  ['the adapter', createAdapter],
  ['the fake', createFakeAppState],
])('the appState contract: %s', (name, createSubject) => {
  it('reads the current state', () => {
    const subject = createSubject();

    subject.setState('background');

    expect(subject.getState()).toBe('background');
  });

  it('reports changes until the listener unsubscribes', () => {
    const subject = createSubject();
    const listener = jest.fn();
    const unsubscribe = subject.subscribe(listener);

    subject.setState('inactive');
    unsubscribe();
    subject.setState('active');

    expect(listener.mock.calls).toEqual([['inactive']]);
  });
});
