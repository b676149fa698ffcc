/**
 * Wraps `storage` so that it refuses to write after a failed read. redux-persist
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
      if (readError) {
        throw new Error(`Refusing to write ${name} after a failed read`);
      }
      await storage.setItem(name, value);
    },
    removeItem: name => storage.removeItem(name),
    getReadError: () => readError,
  };
};
