import {createFakePlatform} from './createFakePlatform';

const createPlatform = httpAdapter =>
  createFakePlatform({
    transport: {httpAdapter},
    createEntries: () => new Map(),
  });

describe('the fake connection', () => {
  it('sends nothing while it is off', async () => {
    const httpAdapter = jest.fn();
    const platform = createPlatform(httpAdapter);
    platform.networkStatus.setConnected(false);

    await expect(platform.httpAdapter({})).rejects.toThrow('no connection');
    expect(httpAdapter).not.toHaveBeenCalled();
  });

  it('drops the response of a request that was in progress', async () => {
    const platform = createPlatform(async () => ({status: 200}));
    const response = platform.httpAdapter({});

    platform.networkStatus.setConnected(false);

    await expect(response).rejects.toThrow('no connection');
  });
});
