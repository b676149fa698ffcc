import {estimateByteCount} from './text';

// File systems allow 255 bytes, and iOS may store Hangul decomposed, at three times the size.
const MAX_STEM_BYTES = 78;

const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u001f\u007f/\\:*?"<>|#%\u202a-\u202e\u2066-\u2069]/g;
const EXTENSION = /\.([a-z0-9]{1,10})$/i;

export const getExtension = name =>
  EXTENSION.exec(name)?.[1].toLowerCase() ?? '';

/** Turns a name from the server into one path segment, keeping its extension. */
export const toSafeFileName = name => {
  const safeName = name.normalize('NFC').replace(UNSAFE_CHARACTERS, '_').trim();
  const suffix = EXTENSION.exec(safeName)?.[0] ?? '';
  const stem = [
    ...safeName
      .slice(0, safeName.length - suffix.length)
      .replace(/^[.\s]+/, ''),
  ].slice(0, MAX_STEM_BYTES);
  while (estimateByteCount(stem.join('')) > MAX_STEM_BYTES) {
    stem.pop();
  }
  return (stem.join('') || 'attachment') + suffix;
};
