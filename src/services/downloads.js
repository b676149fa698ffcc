import {Buffer} from 'buffer';
import {toSafeFileName} from '../utils/fileNames';

/** Downloaded attachments, in one subdirectory per attachment id. */
export const createDownloads = ({fileSystem, crypto}) => ({
  getPath: async ({id, name}) => {
    // An id is opaque: it may be long, contain slashes, or differ from another only by case.
    const digest = await crypto.subtle.digest('SHA-256', Buffer.from(id));
    return `${fileSystem.downloadDirectory}/${Buffer.from(digest).toString('hex')}/${toSafeFileName(name)}`;
  },
  clear: () => fileSystem.remove(fileSystem.downloadDirectory),
});
