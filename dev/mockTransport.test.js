import axios from 'axios';
import {createMockTransport, routeMockHosts} from './mockTransport';

jest.mock('axios', () =>
  Object.assign(jest.fn(), {post: jest.fn(), getAdapter: jest.fn()}),
);

describe('routeMockHosts', () => {
  const createTransport = name => ({
    certificatePinning: {
      applyPins: () => name,
      requiresRestart: () => name,
      isCertificateError: () => name,
    },
    httpAdapter: () => name,
    fetchUnpinnedDiscovery: () => name,
  });
  const {certificatePinning, httpAdapter, fetchUnpinnedDiscovery} =
    routeMockHosts(createTransport('mock'), createTransport('native'));

  it.each([
    ['gw.university.example', 'mock'],
    ['gw.example.com', 'native'],
    ['gw.example.ac.kr', 'native'],
    ['gw.counterexample', 'native'],
    ['localhost', 'native'],
  ])('pins %s with the %s transport', (host, expectedName) => {
    expect([
      certificatePinning.applyPins(host, []),
      certificatePinning.requiresRestart(host, []),
      certificatePinning.isCertificateError(new Error(), host),
    ]).toEqual([expectedName, expectedName, expectedName]);
  });

  it.each([
    ['https://gw.university.example:8443/discovery', 'mock'],
    ['https://gw.example.com/discovery', 'native'],
    ['https://gw.example.com/a@university.example/', 'native'],
    ['https://gw.example.com/?next=university.example', 'native'],
  ])('sends %s through the %s transport', (url, expectedName) => {
    expect([httpAdapter({url}), fetchUnpinnedDiscovery(url, {})]).toEqual([
      expectedName,
      expectedName,
    ]);
  });
});

describe('createMockTransport', () => {
  const HOST = 'gw.university.example';
  const xhrAdapter = jest.fn(async () => ({status: 200}));
  let transport;

  const serveKey = key => axios.post.mockResolvedValue({data: {result: key}});
  const sendRequest = url =>
    transport.httpAdapter({url, headers: {toJSON: () => ({})}});

  beforeEach(async () => {
    xhrAdapter.mockClear();
    axios.getAdapter.mockReturnValue(xhrAdapter);
    transport = createMockTransport('http://localhost:8091');
    await transport.certificatePinning.applyPins(HOST, ['pin A']);
    serveKey({pin: 'pin A', isTrusted: true});
  });

  it("forwards a request to the mock server's plain port", async () => {
    await sendRequest(`https://${HOST}/approvals?page=2`);

    expect(xhrAdapter).toHaveBeenCalledWith({
      url: 'http://localhost:8091/approvals?page=2',
      headers: {'X-Forwarded-Host': HOST},
    });
  });

  it.each([
    ['another key', {pin: 'pin B', isTrusted: true}],
    ['an untrusted certificate', {pin: 'pin A', isTrusted: false}],
  ])('sends nothing to a server with %s', async (description, key) => {
    serveKey(key);

    await expect(sendRequest(`https://${HOST}/auth`)).rejects.toMatchObject({
      isCertificateError: true,
    });
    expect(xhrAdapter).not.toHaveBeenCalled();
  });

  it('refuses a host outside .example', async () => {
    await expect(sendRequest('https://gw.example.com/auth')).rejects.toThrow(
      'only .example hosts',
    );
  });
});
