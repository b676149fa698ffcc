import {Buffer} from 'buffer';

const TEMPORARY_DIRECTORY = '/tmp';

/** `entries` maps each path to its bytes in base64. */
export const createFakeFileSystem = entries => {
  const listPaths = path =>
    [...entries.keys()].filter(
      candidate => candidate === path || candidate.startsWith(`${path}/`),
    );
  const remove = async path =>
    listPaths(path).forEach(candidate => entries.delete(candidate));
  const readBytes = path => Buffer.from(entries.get(path), 'base64');
  const encodeBase64 = data => Buffer.from(data).toString('base64');

  const fileSystem = {
    downloadDirectory: '/cache/downloads',
    draftDirectory: '/documents/drafts',
    binaryResponseType: 'arraybuffer',
    readResponseAsBase64: async data => encodeBase64(data),
    writeResponse: async (path, data) => {
      entries.set(path, encodeBase64(data));
    },
    exists: async path => listPaths(path).length > 0,
    remove,
    keepDraftFile: async (sourcePath, path) => {
      entries.set(path, entries.get(sourcePath));
      entries.delete(sourcePath);
    },
    createFormPart: async ({path, name, mimeType}) =>
      new File([readBytes(path)], name, {type: mimeType}),
    openFile: async (path, mimeType) => {
      fileSystem.openedFiles.push({path, mimeType, bytes: readBytes(path)});
    },
    removeTemporaryFiles: () => remove(TEMPORARY_DIRECTORY),

    entries,
    readBytes,
    openedFiles: [],
  };
  return fileSystem;
};

/** Every picker returns what `chooseFiles()` resolves to: `[{name, mimeType, bytes, sizeBytes?}]`. */
export const createFakeFilePicker = fileSystem => {
  let fileCount = 0;

  const writeTemporaryFile = async ({
    name,
    mimeType = 'application/octet-stream',
    bytes,
    sizeBytes = bytes.byteLength,
  }) => {
    fileCount += 1;
    const path = `${TEMPORARY_DIRECTORY}/picked-${fileCount}`;
    await fileSystem.writeResponse(path, bytes);
    return {path, name, mimeType, sizeBytes};
  };
  const pickFiles = async () =>
    Promise.all((await filePicker.chooseFiles()).map(writeTemporaryFile));

  const filePicker = {
    pickFiles,
    pickPhotos: pickFiles,
    takePhoto: pickFiles,
    chooseFiles: async () => [],
  };
  return filePicker;
};
