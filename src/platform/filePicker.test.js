import {readFile} from 'node:fs/promises';
import {pathToFileURL} from 'node:url';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {
  createFakeFilePicker,
  createFakeFileSystem,
} from '../../dev/fakes/files';
import {
  blobUtilMock,
  setUpDeviceDirectories,
  writeDeviceFile,
} from '../../tests/support/blobUtilMock';
import {setPlatformOs} from '../../tests/support/setPlatformOs';
import {MAX_ATTACHMENT_BYTES} from '../config/limits';
import {filePicker} from './filePicker';

jest.mock(
  'react-native-blob-util',
  () => require('../../tests/support/blobUtilMock').blobUtilMock,
);
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const {CacheDir} = blobUtilMock.fs.dirs;
const PICKED_DOCUMENT = {
  uri: 'content://documents/1',
  name: '견적서.pdf',
  type: 'application/pdf',
  size: 7,
};

setUpDeviceDirectories();

const writeCopy = async relativePath =>
  pathToFileURL(await writeDeviceFile(`${CacheDir}/${relativePath}`)).href;

const chooseDocument = async (changes = {}) => {
  pick.mockResolvedValue([{...PICKED_DOCUMENT, ...changes}]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: await writeCopy('a directory/attachment')},
  ]);
};

const failCopy = copyError =>
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError}]);

const fakeFileSystem = createFakeFileSystem(new Map());
const fakeFilePicker = createFakeFilePicker(fakeFileSystem);

describe.each([
  {
    name: 'the adapter',
    subject: filePicker,
    choose: () => chooseDocument(),
    cancel: () => {
      pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
      launchImageLibrary.mockResolvedValue({didCancel: true});
      launchCamera.mockResolvedValue({didCancel: true});
    },
    readBytes: readFile,
  },
  {
    name: 'the fake',
    subject: fakeFilePicker,
    choose: async () => {
      fakeFilePicker.chooseFiles = async () => [
        {
          name: '견적서.pdf',
          mimeType: 'application/pdf',
          bytes: Buffer.from('content'),
        },
      ];
    },
    cancel: () => {
      fakeFilePicker.chooseFiles = async () => [];
    },
    readBytes: async path => fakeFileSystem.readBytes(path),
  },
])('the filePicker contract: $name', ({subject, choose, cancel, readBytes}) => {
  it('describes a readable copy of the picked file', async () => {
    await choose();

    const [{path, ...description}] = await subject.pickFiles();

    expect(description).toEqual({
      name: '견적서.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 7,
    });
    expect((await readBytes(path)).toString()).toBe('content');
  });

  it.each(['pickFiles', 'pickPhotos', 'takePhoto'])(
    'resolves %s to no file after a cancellation',
    async method => {
      cancel();

      expect(await subject[method](1)).toEqual([]);
    },
  );
});

describe('pickFiles', () => {
  it('describes a file whose provider reports nothing', async () => {
    await chooseDocument({name: null, type: null, size: null});

    expect(await filePicker.pickFiles()).toMatchObject([
      {name: 'attachment', mimeType: 'application/octet-stream', sizeBytes: 7},
    ]);
  });

  it('copies files of the same name in separate calls', async () => {
    await chooseDocument();
    pick.mockResolvedValue([PICKED_DOCUMENT, PICKED_DOCUMENT]);

    await filePicker.pickFiles();

    expect(keepLocalCopy).toHaveBeenCalledTimes(2);
  });

  it('reports the size of an oversized Android file without copying it', async () => {
    setPlatformOs('android');
    await chooseDocument({size: MAX_ATTACHMENT_BYTES + 1});

    const [{path, sizeBytes}] = await filePicker.pickFiles();

    expect(sizeBytes).toBe(MAX_ATTACHMENT_BYTES + 1);
    expect(keepLocalCopy).not.toHaveBeenCalled();
    // The caller deletes this path, and unlink would delete the original at a content URI.
    expect(path).toContain(CacheDir);
  });

  it('accepts an empty file, which Android refuses to copy', async () => {
    setPlatformOs('android');
    await chooseDocument({size: 0});
    failCopy('No data was copied to the destination file');

    const [{path}] = await filePicker.pickFiles();

    expect(await readFile(path, 'utf8')).toBe('');
  });

  it.each([
    [7, 'No data was copied to the destination file'],
    [0, 'Permission denied'],
  ])('rejects a file of size %d after "%s"', async (size, copyError) => {
    await chooseDocument({size});
    failCopy(copyError);

    await expect(filePicker.pickFiles()).rejects.toThrow(copyError);
  });
});

describe('pickPhotos', () => {
  it.each([
    ['image/jpg', 'photo.jpg', 'image/jpeg', /^IMG_\w{6}\.jpg$/],
    ['image/heic', 'photo.heic', 'image/jpeg', /^IMG_\w{6}\.jpg$/],
    ['image/png', 'photo.png', 'image/png', /^IMG_\w{6}\.png$/],
  ])(
    'describes %s in %s as %s',
    async (type, fileName, mimeType, namePattern) => {
      launchImageLibrary.mockResolvedValue({
        assets: [{uri: await writeCopy(fileName), fileName, type}],
      });

      expect(await filePicker.pickPhotos(1)).toEqual([
        {
          path: `${CacheDir}/${fileName}`,
          name: expect.stringMatching(namePattern),
          mimeType,
          sizeBytes: 7,
        },
      ]);
    },
  );

  it('asks for re-encoded photos up to the selection limit', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await filePicker.pickPhotos(3);

    const [options] = launchImageLibrary.mock.lastCall;
    expect(options.selectionLimit).toBe(3);
    expect(options.quality).toBeLessThan(1);
  });
});

describe('takePhoto', () => {
  it("rejects with the library's error code", async () => {
    launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

    await expect(filePicker.takePhoto()).rejects.toMatchObject({
      code: 'camera_unavailable',
    });
  });
});
