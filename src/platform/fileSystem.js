import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const {fs, ios, android} = ReactNativeBlobUtil;

// Each part crosses to native code as base64, so a large file is written in parts.
const PART_SIZE_BYTES = 3 * 1024 * 1024;

// The same directories hold files of the system, the WebView and the image cache.
const PICKER_ENTRY_NAMES = [
  // keepLocalCopy's directories, and iOS photos.
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.\w+)?$/i,
  // Android photos.
  /^rn_image_picker_lib_temp_/,
  // The directory that iOS imports picked documents into.
  /-Inbox$/,
];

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
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir rejects an existing directory, which a concurrent call may have just created.
    if (!(await fs.exists(directory))) {
      throw error;
    }
  }
};

const remove = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

const removePickerEntries = async directory => {
  const names = (await fs.ls(directory)).filter(name =>
    PICKER_ENTRY_NAMES.some(pattern => pattern.test(name)),
  );
  await Promise.all(names.map(name => remove(`${directory}/${name}`)));
};

// Android matches an intent's type exactly, so "Text/CSV; charset=utf-8" finds no app.
const toIntentType = mimeType => mimeType.split(';')[0].trim().toLowerCase();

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
    if (Platform.OS === 'ios') {
      await ios.excludeFromBackupKey(draftDirectory);
    }
    await fs.mv(sourcePath, path);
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
      : android.actionViewIntent(path, toIntentType(mimeType)),

  /** Deletes the copies that the pickers leave behind. */
  removeTemporaryFiles: async () => {
    const directories =
      Platform.OS === 'ios'
        ? [fs.dirs.CacheDir, fs.dirs.DocumentDir.replace(/Documents$/, 'tmp')]
        : [fs.dirs.CacheDir];
    await Promise.all(directories.map(removePickerEntries));
  },
};
