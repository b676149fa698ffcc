import {createFakeClock} from '../../dev/fakes/clock';
import {createPinnedTransport} from './pinnedTransport';

const BASE_URL = 'https://gw.example.com';

const createTransport = httpAdapter => {
  const clock = createFakeClock();
  const certificatePinning = {
    applyPins: async () => {},
    isCertificateError: async () => false,
  };
  const transport = createPinnedTransport({
    platform: {httpAdapter, clock, certificatePinning},
    dispatch: () => {},
    getLanguage: () => 'en',
  });
  transport.setServer({baseUrl: BASE_URL, pinnedKeyHashes: ['pin']});
  return {transport, clock};
};

it('refuses a response that was redirected to another origin', async () => {
  const {transport} = createTransport(async () => ({
    status: 200,
    headers: {},
    data: {},
    request: {responseURL: 'https://other.example/login'},
  }));

  await expect(transport.send({path: '/approvals'})).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

it('asks for no cookies and no caching', async () => {
  const {transport} = createTransport(async config => ({
    status: 200,
    headers: {},
    data: config,
  }));

  expect(await transport.send({path: '/approvals'})).toMatchObject({
    withCredentials: false,
    headers: {'Cache-Control': 'no-store'},
  });
});

it('keeps the request out of its errors', async () => {
  const {transport} = createTransport(config =>
    Promise.reject(Object.assign(new Error('Network Error'), {config})),
  );

  const error = await transport
    .send({path: '/approvals', headers: {Authorization: 'Bearer secret'}})
    .catch(reason => reason);

  expect({...error}).toEqual({code: 'unreachable'});
});

it('does not time out a transfer that keeps moving', async () => {
  const {transport, clock} = createTransport(async config => {
    for (const loaded of [1, 2, 3]) {
      clock.advance(20 * 1000);
      await new Promise(resolve => setTimeout(resolve));
      config.onDownloadProgress({loaded, total: 3});
    }
    return {status: 200, headers: {}, data: 'bytes'};
  });

  expect(
    await transport.send({path: '/attachments/1', onProgress: () => {}}),
  ).toBe('bytes');
});
