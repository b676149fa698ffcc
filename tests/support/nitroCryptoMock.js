const crypto = require('node:crypto');

// Nitro converts only an ArrayBuffer, never a view of one.
const toBytes = arrayBuffer => {
  if (Object.prototype.toString.call(arrayBuffer) !== '[object ArrayBuffer]') {
    throw new TypeError(`Expected an ArrayBuffer, received ${arrayBuffer}`);
  }
  return new Uint8Array(arrayBuffer);
};

const toArrayBuffer = bytes => Uint8Array.from(bytes).buffer;

const createCipher = ({isCipher, cipherType, cipherKey, iv}) => {
  const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
  const cipher = create(cipherType, toBytes(cipherKey), toBytes(iv));
  return {
    update: data => toArrayBuffer(cipher.update(toBytes(data))),
    final: () => toArrayBuffer(cipher.final()),
    getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
    setAuthTag: tag => cipher.setAuthTag(toBytes(tag)),
  };
};

const HYBRID_OBJECT_FACTORIES = {
  // The library creates these two on import.
  Cipher: () => ({}),
  Utils: () => ({}),
  CipherFactory: () => ({createCipher}),
  Random: () => ({
    randomFillSync: (buffer, offset, size) =>
      crypto.randomFillSync(toBytes(buffer), offset, size),
  }),
  Pbkdf2: () => ({
    pbkdf2: async (password, salt, ...parameters) =>
      toArrayBuffer(
        crypto.pbkdf2Sync(toBytes(password), toBytes(salt), ...parameters),
      ),
  }),
  Hash: () => {
    let hash;
    return {
      createHash: algorithm => {
        hash = crypto.createHash(algorithm);
      },
      update: data => hash.update(toBytes(data)),
      digest: () => toArrayBuffer(hash.digest()),
    };
  },
  KeyObjectHandle: () => {
    let keyBytes;
    return {
      init: (keyType, key) => {
        keyBytes = toBytes(key).slice();
      },
      exportKey: () => toArrayBuffer(keyBytes),
    };
  },
};

/** The native objects of react-native-quick-crypto that the app reaches, over Node's crypto. */
const nitroCryptoMock = {
  NitroModules: {createHybridObject: name => HYBRID_OBJECT_FACTORIES[name]()},
};

module.exports = {nitroCryptoMock};
