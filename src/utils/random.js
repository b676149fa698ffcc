import {Buffer} from 'buffer';

export const createRandomBytes = (crypto, byteCount) =>
  Buffer.from(crypto.getRandomValues(new Uint8Array(byteCount)));

export const createRandomId = crypto =>
  createRandomBytes(crypto, 16).toString('hex');
