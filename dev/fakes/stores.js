/** A secureStore or keyValueStore over `entries`, an object with the methods of a Map. */
export const createFakeAsyncStore = entries => {
  const pendingFailures = [];

  const throwPendingFailure = (method, key) => {
    const index = pendingFailures.findIndex(
      failure =>
        failure.method === method && [undefined, key].includes(failure.key),
    );
    if (index >= 0) {
      pendingFailures.splice(index, 1);
      throw new Error(`Simulated ${method} failure for key ${key}`);
    }
  };

  return {
    getItem: async key => {
      throwPendingFailure('getItem', key);
      return entries.get(key) ?? null;
    },
    setItem: async (key, value) => {
      throwPendingFailure('setItem', key);
      entries.set(key, value);
    },
    removeItem: async key => {
      throwPendingFailure('removeItem', key);
      entries.delete(key);
    },
    entries,
    /** Rejects the next call of `method`, for `key` or for any key. */
    failOnce: (method, key) => pendingFailures.push({method, key}),
  };
};

const ENCRYPTION_KEY_ENTRY = '#encryptionKey';

/** Like MMKV, it opens empty and without an error when the key is wrong. */
export const createFakeEncryptedStore = entries => {
  const reset = encryptionKey => {
    entries.clear();
    entries.set(ENCRYPTION_KEY_ENTRY, encryptionKey);
  };
  return {
    open: async (encryptionKey, {isNewKey}) => {
      if (isNewKey || entries.get(ENCRYPTION_KEY_ENTRY) !== encryptionKey) {
        reset(encryptionKey);
      }
    },
    getItem: key => entries.get(key) ?? null,
    setItem: (key, value) => entries.set(key, value),
    removeItem: key => entries.delete(key),
    reset,
    entries,
  };
};
