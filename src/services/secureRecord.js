import {parseJson} from '../utils/parseJson';

const FORMAT_VERSION = 1;

/** One JSON object in the secure store, with a copy in memory for synchronous reads. */
export const createSecureRecord = (secureStore, key) => {
  let record = null;
  return {
    /** Rejects when the store cannot be read, which does not mean that the record is absent. */
    load: async () => {
      record = parseJson(await secureStore.getItem(key));
    },
    get: () => record,
    set: async value => {
      record = {...value, version: FORMAT_VERSION};
      await secureStore.setItem(key, JSON.stringify(record));
    },
    clear: async () => {
      record = null;
      await secureStore.removeItem(key);
    },
  };
};
