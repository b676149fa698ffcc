import {createEmitter} from './createEmitter';

/** A PushChannel whose `emitMessage(type, id)` delivers while it is registered. */
export const createFakePushChannel = () => {
  const emitter = createEmitter();
  let isRegistered = false;
  return {
    register: () => {
      isRegistered = true;
    },
    unregister: () => {
      isRegistered = false;
    },
    onMessage: emitter.subscribe,
    emitMessage: (type, id) => {
      if (isRegistered) {
        emitter.emit(type, id);
      }
    },
  };
};
