import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

// At the default quality iOS keeps HEIC bytes under a .jpg name.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2560,
  maxHeight: 2560,
  assetRepresentationMode: 'compatible',
  includeExtra: false,
};

const describeFile = async (uri, name, mimeType) => {
  const path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  const {size} = await ReactNativeBlobUtil.fs.stat(path);
  return {
    path,
    name: name ?? path.split('/').pop(),
    mimeType: mimeType ?? 'application/octet-stream',
    sizeBytes: Number(size),
  };
};

// Android's content:// URI is transient, and one call for several files lets equal names collide.
const copyPickedFile = async ({uri, name, type}) => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'attachment'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return describeFile(copy.localUri, name, type);
};

const describePhotos = ({assets = [], errorCode, errorMessage}) => {
  if (errorCode) {
    throw Object.assign(new Error(errorMessage ?? errorCode), {
      code: errorCode,
    });
  }
  return Promise.all(
    assets.map(({uri, fileName, type}) => describeFile(uri, fileName, type)),
  );
};

/**
 * Each function resolves to temporary files `[{path, name, mimeType, sizeBytes}]`,
 * none when the user cancels. An error's `code` may be permission or camera_unavailable.
 */
export const filePicker = {
  pickFiles: async () => {
    try {
      const files = await pick({mode: 'import', allowMultiSelection: true});
      return await Promise.all(files.map(copyPickedFile));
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
