import {createEmitter} from './createEmitter';

/** The device has no sensor until `setType` gives it one. */
export const createFakeBiometrics = entries => {
  const promptEmitter = createEmitter();
  let resolvePrompt = null;

  const biometrics = {
    getType: async () => entries.get('type') || null,
    enable: async () => entries.set('key', 'valid'),
    disable: async () => entries.delete('key'),
    authenticate: async ({title}) => {
      if (!entries.get('key')) {
        return 'invalidated';
      }
      biometrics.promptCount += 1;
      promptEmitter.emit(title);
      return new Promise(resolve => {
        resolvePrompt = resolve;
      });
    },

    promptCount: 0,
    entries,
    subscribeToPrompt: promptEmitter.subscribe,
    isPromptOpen: () => resolvePrompt !== null,
    /** `type` is face, fingerprint or an empty string. */
    setType: type => entries.set('type', type),
    enrollAnother: () => entries.delete('key'),
    /** `outcome` is success, cancelled or failed. */
    answerPrompt: outcome => {
      resolvePrompt(outcome);
      resolvePrompt = null;
      promptEmitter.emit(null);
    },
  };
  return biometrics;
};
