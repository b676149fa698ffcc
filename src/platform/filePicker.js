import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import QuickCrypto from 'react-native-quick-crypto';
import {MAX_ATTACHMENT_BYTES} from '../config/limits';

const {fs} = ReactNativeBlobUtil;

// At the default quality iOS keeps HEIC bytes under a .jpg name.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2560,
  maxHeight: 2560,
  assetRepresentationMode: 'compatible',
  includeExtra: false,
};

// iOS reports the invalid type image/jpg. Android keeps the HEIC type of a photo that it resized to JPEG.
const JPEG_TYPE = /^image\/(jpe?g|heic|heif)$/;

const toPath = fileUri => decodeURIComponent(fileUri.replace(/^file:\/\//, ''));

const createTemporaryPath = () =>
  `${fs.dirs.CacheDir}/${QuickCrypto.randomUUID()}`;

const readSizeBytes = async path => (await fs.stat(path)).size;

// Android's content:// URI is transient, and one call for several files lets equal names collide.
const copyDocument = async ({uri, size}) => {
  // Android would copy gigabytes before the caller can refuse them. iOS only moves the file.
  if (Platform.OS === 'android' && size > MAX_ATTACHMENT_BYTES) {
    return {path: createTemporaryPath(), sizeBytes: size};
  }
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'attachment'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    const path = toPath(copy.localUri);
    return {path, sizeBytes: await readSizeBytes(path)};
  }
  // Android reports an empty file as this error.
  if (size === 0 && copy.copyError.startsWith('No data was copied')) {
    const path = createTemporaryPath();
    await fs.writeFile(path, '');
    return {path, sizeBytes: 0};
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
};

const describeDocument = async pickedFile => ({
  ...(await copyDocument(pickedFile)),
  name: pickedFile.name ?? 'attachment',
  mimeType: pickedFile.type ?? 'application/octet-stream',
});

// The picker's own names are UUIDs, or keep the extension from before a conversion.
const describePhoto = async ({uri, type}) => {
  const path = toPath(uri);
  const isJpeg = JPEG_TYPE.test(type);
  const suffix = QuickCrypto.randomUUID().slice(0, 6).toUpperCase();
  return {
    path,
    sizeBytes: await readSizeBytes(path),
    name: `IMG_${suffix}.${isJpeg ? 'jpg' : path.split('.').pop()}`,
    mimeType: isJpeg ? 'image/jpeg' : (type ?? 'application/octet-stream'),
  };
};

const describePhotos = ({assets = [], errorCode, errorMessage}) => {
  if (errorCode) {
    throw Object.assign(new Error(errorMessage ?? errorCode), {
      code: errorCode,
    });
  }
  return Promise.all(assets.map(describePhoto));
};

/**
 * Each function resolves to temporary files `[{path, name, mimeType, sizeBytes}]`,
 * none when the user cancels. Above MAX_ATTACHMENT_BYTES there may be no file at
 * `path`. An error's `code` may be permission or camera_unavailable.
 */
export const filePicker = {
  pickFiles: async () => {
    try {
      const files = await pick({mode: 'import', allowMultiSelection: true});
      return await Promise.all(files.map(describeDocument));
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
  pickPhotos: async selectionLimit =>
    describePhotos(
      await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit}),
    ),
  takePhoto: async () => describePhotos(await launchCamera(PHOTO_OPTIONS)),
};
