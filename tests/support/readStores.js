/** The keys and values of the platform's fakes named in `storeNames`, as one string. */
export const readStores = (platform, storeNames) =>
  JSON.stringify(storeNames.flatMap(name => [...platform[name].entries]));

/** The keys that every store of the phone holds. */
export const listStoredKeys = platform =>
  ['secureStore', 'keyValueStore', 'encryptedStore', 'fileSystem'].flatMap(
    name => [...platform[name].entries.keys()].map(key => `${name}: ${key}`),
  );

/** What a phone holds with no server and no user: the install marker and the empty cache's key. */
export const KEYS_OF_NO_USER = [
  'secureStore: cacheKey',
  'keyValueStore: installed',
  'encryptedStore: #encryptionKey',
];
