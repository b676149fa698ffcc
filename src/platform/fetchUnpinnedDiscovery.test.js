import ReactNativeBlobUtil from 'react-native-blob-util';
import {setPlatformOs} from '../../tests/support/setPlatformOs';
import {fetchUnpinnedDiscovery} from './fetchUnpinnedDiscovery';

const mockFetch = jest.fn();
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(() => ({fetch: mockFetch})),
}));

const DISCOVERY_URL = 'https://gw.university.example/discovery';
const OPTIONS = {headers: {Accept: 'application/json'}, timeoutMs: 30000};

const respondWith = (status, text) =>
  mockFetch.mockResolvedValue({info: () => ({status}), text: () => text});

describe('fetchUnpinnedDiscovery', () => {
  it.each([200, 302, 503])(
    'resolves the status %d and the text',
    async status => {
      respondWith(status, 'body');

      expect(await fetchUnpinnedDiscovery(DISCOVERY_URL, OPTIONS)).toEqual({
        status,
        text: 'body',
      });
    },
  );

  it('sends one GET that follows no redirect and keeps certificate validation', async () => {
    respondWith(200, '{}');

    await fetchUnpinnedDiscovery(DISCOVERY_URL, OPTIONS);

    expect(ReactNativeBlobUtil.config.mock.calls).toEqual([
      [{followRedirect: false, timeout: 30000}],
    ]);
    expect(mockFetch.mock.calls).toEqual([
      ['GET', DISCOVERY_URL, OPTIONS.headers],
    ]);
  });

  it.each([
    ['ios', 'The certificate for this server is invalid.', true],
    ['ios', 'A TLS error caused the secure connection to fail.', true],
    ['ios', 'The request timed out.', false],
    ['android', 'Trust anchor for certification path not found.', true],
    ['android', 'SSL handshake aborted: Connection reset by peer', false],
  ])(
    'on %s marks "%s" with isCertificateError %s',
    async (osName, message, isCertificateError) => {
      setPlatformOs(osName);
      mockFetch.mockRejectedValue(new Error(message));

      await expect(
        fetchUnpinnedDiscovery(DISCOVERY_URL, OPTIONS),
      ).rejects.toMatchObject({isCertificateError});
    },
  );
});
