import {createEmitter} from './createEmitter';

export const createFakeAppState = () => {
  const emitter = createEmitter();
  let currentState = 'active';
  return {
    getState: () => currentState,
    subscribe: emitter.subscribe,
    setState: state => {
      currentState = state;
      emitter.emit(state);
    },
  };
};

export const createFakeNetworkStatus = () => {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    // NetInfo also calls a new listener with the current state.
    subscribe: listener => {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    isConnected: () => isConnected,
    setConnected: value => {
      isConnected = value;
      emitter.emit(value);
    },
  };
};

export const createFakeLinking = () => {
  const emitter = createEmitter();
  const linking = {
    openUrl: async url => {
      linking.openedUrls.push(url);
    },
    getInitialUrl: async () => linking.initialUrl,
    subscribe: emitter.subscribe,
    initialUrl: null,
    openedUrls: [],
    receiveUrl: emitter.emit,
  };
  return linking;
};
