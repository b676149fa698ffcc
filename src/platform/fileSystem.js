import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const {fs, ios, android} = ReactNativeBlobUtil;

// Each part crosses to native code as base64, so a large file is written in parts.
const PART_SIZE_BYTES = 3 * 1024 * 1024;

const draftDirectory = `${fs.dirs.DocumentDir}/drafts`;

const readBlobAsBase64 = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve(reader.result.slice(reader.result.indexOf(',') + 1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  }).finally(() => blob.close());

const createParentDirectory = async path => {
  const directory = path.slice(0, path.lastIndexOf('/'));
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
};

const remove = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

export const fileSystem = {
  downloadDirectory: `${fs.dirs.CacheDir}/downloads`,
  draftDirectory,
  /** The axios responseType whose data `writeResponse` and `readResponseAsBase64` take. */
  binaryResponseType: 'blob',
  readResponseAsBase64: readBlobAsBase64,

  writeResponse: async (path, blob) => {
    try {
      await createParentDirectory(path);
      await fs.writeFile(path, '', 'base64');
      for (let offset = 0; offset < blob.size; offset += PART_SIZE_BYTES) {
        const part = blob.slice(
          offset,
          Math.min(offset + PART_SIZE_BYTES, blob.size),
        );
        await fs.appendFile(path, await readBlobAsBase64(part), 'base64');
      }
    } finally {
      blob.close();
    }
  },

  exists: path => fs.exists(path),
  remove,

  /** Moves a picked file to `path`, which is inside `draftDirectory`. */
  keepDraftFile: async (sourcePath, path) => {
    await createParentDirectory(path);
    await fs.mv(sourcePath, path);
    if (Platform.OS === 'ios') {
      await ios.excludeFromBackupKey(draftDirectory);
    }
  },

  createFormPart: async ({path, name, mimeType}) => ({
    uri: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    name,
    type: mimeType,
  }),

  /** Rejects when no app can open the file. */
  openFile: (path, mimeType) =>
    Platform.OS === 'ios'
      ? ios.presentPreview(path).catch(() => ios.presentOpenInMenu(path))
      : android.actionViewIntent(path, mimeType),

  /** Deletes the copies that the pickers leave behind. */
  removeTemporaryFiles: async () => {
    const directory =
      Platform.OS === 'ios'
        ? `${fs.dirs.DocumentDir}/../tmp`
        : fs.dirs.CacheDir;
    const names = await fs.ls(directory);
    await Promise.all(names.map(name => remove(`${directory}/${name}`)));
  },
};
