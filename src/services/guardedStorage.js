/**
 * Wraps `storage` so that it writes nothing after a failed read. redux-persist
 * treats a failed read as empty state, and would overwrite the stored value with it.
 */
export const createGuardedStorage = storage => {
  let readError = null;
  return {
    getItem: async name => {
      try {
        return await storage.getItem(name);
      } catch (error) {
        readError = error;
        throw error;
      }
    },
    setItem: async (name, value) => {
      if (!readError) {
        await storage.setItem(name, value);
      }
    },
    removeItem: name => storage.removeItem(name),
    getReadError: () => readError,
  };
};
