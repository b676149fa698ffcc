import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {createFakeFileSystem} from '../../dev/fakes/files';
import {
  blobUtilMock,
  setUpDeviceDirectories,
  temporaryDirectory,
  writeDeviceFile,
} from '../../tests/support/blobUtilMock';
import {setPlatformOs} from '../../tests/support/setPlatformOs';
import {fileSystem} from './fileSystem';

jest.mock(
  'react-native-blob-util',
  () => require('../../tests/support/blobUtilMock').blobUtilMock,
);

const {fs, ios, android} = blobUtilMock;
const {CacheDir} = fs.dirs;
const UUID = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';
const MEGABYTE = 1024 * 1024;

// React Native frees a blob's native memory when the blob and all of its slices are closed.
const openBlobs = new Set();

const createBlob = bytes => {
  const blob = {
    bytes,
    size: bytes.length,
    slice: (start, end) => createBlob(bytes.subarray(start, end)),
    close: () => openBlobs.delete(blob),
  };
  openBlobs.add(blob);
  return blob;
};

global.FileReader = class {
  readAsDataURL(blob) {
    this.result = `data:application/octet-stream;base64,${blob.bytes.toString('base64')}`;
    queueMicrotask(() => this.onload());
  }
};

setUpDeviceDirectories();
beforeEach(() => openBlobs.clear());

const fakeFileSystem = createFakeFileSystem(new Map());

describe.each([
  {
    name: 'the adapter',
    subject: fileSystem,
    toResponse: createBlob,
    readBytes: readFile,
  },
  {
    name: 'the fake',
    subject: fakeFileSystem,
    toResponse: bytes => bytes,
    readBytes: async path => fakeFileSystem.readBytes(path),
  },
])('the fileSystem contract: $name', ({subject, toResponse, readBytes}) => {
  const downloadPath = `${subject.downloadDirectory}/id/견적서.pdf`;
  const writeText = (path, text) =>
    subject.writeResponse(path, toResponse(Buffer.from(text)));

  it.each(['content', ''])(
    'writes the response %j into a new directory',
    async text => {
      await writeText(downloadPath, text);

      expect((await readBytes(downloadPath)).toString()).toBe(text);
    },
  );

  it('replaces an existing file', async () => {
    await writeText(downloadPath, 'a longer first version');
    await writeText(downloadPath, 'second');

    expect((await readBytes(downloadPath)).toString()).toBe('second');
  });

  it('reads a response as base64', async () => {
    const response = toResponse(Buffer.from([0, 255, 128]));

    expect(await subject.readResponseAsBase64(response)).toBe('AP+A');
  });

  it('removes a directory with its files', async () => {
    await writeText(downloadPath, 'content');

    await subject.remove(subject.downloadDirectory);

    expect(await subject.exists(downloadPath)).toBe(false);
  });

  it('accepts the removal of a missing path', async () => {
    await expect(
      subject.remove(`${subject.downloadDirectory}/missing`),
    ).resolves.toBeUndefined();
  });

  it('moves a kept file into the draft directory', async () => {
    const draftPath = `${subject.draftDirectory}/draft/file`;
    await writeText(downloadPath, 'content');

    await subject.keepDraftFile(downloadPath, draftPath);

    expect((await readBytes(draftPath)).toString()).toBe('content');
    expect(await subject.exists(downloadPath)).toBe(false);
  });
});

describe('writeResponse', () => {
  const path = `${fileSystem.downloadDirectory}/id/large.bin`;

  it('writes a large file intact in parts of 3 MB', async () => {
    const bytes = randomBytes(6 * MEGABYTE + 1);

    await fileSystem.writeResponse(path, createBlob(bytes));

    expect((await readFile(path)).equals(bytes)).toBe(true);
    expect(fs.appendFile).toHaveBeenCalledTimes(3);
  });

  it('closes the blob and its slices', async () => {
    await fileSystem.writeResponse(path, createBlob(randomBytes(10)));

    expect(openBlobs.size).toBe(0);
  });

  it('closes the blob when the disk is full', async () => {
    fs.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(
      fileSystem.writeResponse(path, createBlob(randomBytes(10))),
    ).rejects.toThrow('ENOSPC');
    expect(openBlobs.size).toBe(0);
  });
});

describe('keepDraftFile', () => {
  const keepFile = async name =>
    fileSystem.keepDraftFile(
      await writeDeviceFile(`${CacheDir}/${name}`),
      `${fileSystem.draftDirectory}/draft/${name}`,
    );

  it('keeps several files in one new directory concurrently', async () => {
    await Promise.all(['a', 'b', 'c'].map(keepFile));

    expect(await fs.ls(`${fileSystem.draftDirectory}/draft`)).toHaveLength(3);
  });

  it.each([
    ['ios', [[fileSystem.draftDirectory]]],
    ['android', []],
  ])('on %s excludes %j from backups', async (osName, expectedCalls) => {
    setPlatformOs(osName);

    await keepFile('a');

    expect(ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
  });
});

describe('createFormPart', () => {
  it('encodes the path as a file URI', async () => {
    const path = '/data/drafts/견적서 100% #1?.pdf';

    const part = await fileSystem.createFormPart({
      path,
      name: '견적서.pdf',
      mimeType: 'application/pdf',
    });

    expect({...part, uri: fileURLToPath(part.uri)}).toEqual({
      uri: path,
      name: '견적서.pdf',
      type: 'application/pdf',
    });
  });
});

describe('openFile', () => {
  it('previews the file on iOS', async () => {
    await fileSystem.openFile('/a.pdf', 'application/pdf');

    expect(ios.presentPreview).toHaveBeenCalledWith('/a.pdf');
    expect(ios.presentOpenInMenu).not.toHaveBeenCalled();
  });

  it('offers other apps when iOS has no preview', async () => {
    ios.presentPreview.mockRejectedValueOnce(new Error('not supported'));

    await fileSystem.openFile('/a.hwp', 'application/x-hwp');

    expect(ios.presentOpenInMenu).toHaveBeenCalledWith('/a.hwp');
  });

  it('gives Android a lower-case type without parameters', async () => {
    setPlatformOs('android');

    await fileSystem.openFile('/a.csv', 'Text/CSV; charset=utf-8');

    expect(android.actionViewIntent).toHaveBeenCalledWith('/a.csv', 'text/csv');
  });

  it('rejects when Android has no viewer', async () => {
    setPlatformOs('android');
    android.actionViewIntent.mockRejectedValueOnce(new Error('ENOAPP'));

    await expect(
      fileSystem.openFile('/a.hwp', 'application/x-hwp'),
    ).rejects.toThrow('ENOAPP');
  });
});

describe('removeTemporaryFiles', () => {
  const directories = {cache: CacheDir, tmp: temporaryDirectory};

  const existsAfterRemoval = async (osName, directoryName, relativePath) => {
    setPlatformOs(osName);
    const path = await writeDeviceFile(
      `${directories[directoryName]}/${relativePath}`,
    );
    await fileSystem.removeTemporaryFiles();
    return fs.exists(path);
  };

  it.each([
    ['ios', 'cache', `${UUID}/attachment`],
    ['ios', 'tmp', `${UUID}.jpg`],
    ['ios', 'tmp', 'app.dojang.mobile-Inbox/report.pdf'],
    ['android', 'cache', `${UUID.toLowerCase()}/attachment`],
    ['android', 'cache', `rn_image_picker_lib_temp_${UUID}.jpg`],
  ])("on %s deletes a picker's %s/%s", async (...parameters) => {
    expect(await existsAfterRemoval(...parameters)).toBe(false);
  });

  it.each([
    ['ios', 'tmp', 'WebKit/MediaCache'],
    ['ios', 'cache', 'app.dojang.mobile/com.apple.metal/libraries.data'],
    ['android', 'cache', 'WebView/Default/HTTP Cache/index'],
    ['android', 'cache', 'image_cache/v2.ols100.1'],
  ])("on %s keeps the system's %s/%s", async (...parameters) => {
    expect(await existsAfterRemoval(...parameters)).toBe(true);
  });
});
