const nodeFs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');

const rootDirectory = path.join(
  os.tmpdir(),
  `dojang-blob-util-${process.pid}-${Date.now()}`,
);
const dirs = {
  DocumentDir: `${rootDirectory}/Documents`,
  CacheDir: `${rootDirectory}/Library/Caches`,
};
const temporaryDirectory = `${rootDirectory}/tmp`;

const exists = filePath =>
  nodeFs.access(filePath).then(
    () => true,
    () => false,
  );

/** react-native-blob-util's file functions over a real temporary directory, laid out as on iOS. */
const blobUtilMock = {
  fs: {
    dirs,
    exists,
    ls: nodeFs.readdir,
    mv: nodeFs.rename,
    stat: nodeFs.stat,
    writeFile: nodeFs.writeFile,
    appendFile: jest.fn(nodeFs.appendFile),
    unlink: filePath => nodeFs.rm(filePath, {recursive: true}),
    mkdir: async directory => {
      if (!(await nodeFs.mkdir(directory, {recursive: true}))) {
        throw Object.assign(new Error(`${directory} already exists`), {
          code: 'EEXIST',
        });
      }
    },
  },
  ios: {
    excludeFromBackupKey: jest.fn(async () => {}),
    presentPreview: jest.fn(async () => {}),
    presentOpenInMenu: jest.fn(async () => {}),
  },
  android: {actionViewIntent: jest.fn(async () => {})},
};

/** Gives each test of the calling file empty directories. */
const setUpDeviceDirectories = () => {
  beforeEach(() =>
    Promise.all(
      [...Object.values(dirs), temporaryDirectory].map(directory =>
        nodeFs.mkdir(directory, {recursive: true}),
      ),
    ),
  );
  afterEach(() => nodeFs.rm(rootDirectory, {recursive: true}));
};

const writeDeviceFile = async (filePath, content = 'content') => {
  await nodeFs.mkdir(path.dirname(filePath), {recursive: true});
  await nodeFs.writeFile(filePath, content);
  return filePath;
};

module.exports = {
  blobUtilMock,
  setUpDeviceDirectories,
  temporaryDirectory,
  writeDeviceFile,
};
