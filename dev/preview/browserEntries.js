/**
 * A Map that is mirrored in sessionStorage under `name`, so that a reload acts as
 * a relaunch and each browser tab is a separate phone.
 */
export const createBrowserEntries = name => {
  const prefix = `${name}/`;
  const entries = new Map(
    Object.entries(sessionStorage)
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, value]) => [key.slice(prefix.length), value]),
  );

  const deleteEntry = key => {
    entries.delete(key);
    sessionStorage.removeItem(prefix + key);
  };

  return {
    get: key => entries.get(key),
    keys: () => entries.keys(),
    delete: deleteEntry,
    clear: () => [...entries.keys()].forEach(deleteEntry),
    set: (key, value) => {
      entries.set(key, value);
      try {
        sessionStorage.setItem(prefix + key, value);
      } catch {
        // A value over the browser's quota of about 5 MB lasts until the next reload.
        sessionStorage.removeItem(prefix + key);
      }
    },
  };
};
