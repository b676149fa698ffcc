import {createRandomId} from '../utils/random';
import {parseResponse} from './ApiError';
import {createAuthenticatedSender} from './authenticatedSender';
import {createPinnedTransport} from './pinnedTransport';

/**
 * `request(options)` takes the options of the pinned transport, and:
 * - `schema`: the valibot schema that reads the response
 * - `isPublic`: sends no token and no Idempotency-Key
 * - `isBackground`: the user is not waiting, so `waitUntilIdle` ignores it
 * - `writeId`: identifies the content of a write, where `data` does not
 */
export const createApiClient = ({
  platform,
  tokenStore,
  dispatch,
  getLanguage,
}) => {
  const transport = createPinnedTransport({platform, dispatch, getLanguage});
  const authenticatedSender = createAuthenticatedSender({
    transport,
    tokenStore,
    dispatch,
  });
  const unconfirmedWrites = new Map();
  const foregroundRequests = new Set();

  /** A retry of the same content reuses its key until the server has confirmed the write. */
  const sendWrite = async ({writeId, ...options}, readResponse) => {
    const target = `${options.method} ${options.path} ${writeId ?? ''}`;
    const content = writeId ?? JSON.stringify(options.data);
    if (
      !unconfirmedWrites.has(target) ||
      unconfirmedWrites.get(target).content !== content
    ) {
      unconfirmedWrites.set(target, {
        content,
        key: createRandomId(platform.crypto),
      });
    }
    const headers = {
      ...options.headers,
      'Idempotency-Key': unconfirmedWrites.get(target).key,
    };
    const result = readResponse(
      await authenticatedSender.send({...options, headers}),
    );
    unconfirmedWrites.delete(target);
    return result;
  };

  const sendRequest = async ({
    schema,
    isPublic,
    method = 'get',
    ...otherOptions
  }) => {
    const options = {method, ...otherOptions};
    const readResponse = data => (schema ? parseResponse(schema, data) : data);
    if (isPublic) {
      return readResponse(await transport.send(options));
    }
    return method === 'get'
      ? readResponse(await authenticatedSender.send(options))
      : sendWrite(options, readResponse);
  };

  return {
    setServer: transport.setServer,
    refreshSession: authenticatedSender.refreshSession,

    request: async ({isBackground, ...options}) => {
      const request = sendRequest(options);
      if (!isBackground) {
        foregroundRequests.add(request);
      }
      try {
        return await request;
      } finally {
        foregroundRequests.delete(request);
      }
    },

    /** Resolves when no request that the user waits for is in progress. */
    waitUntilIdle: async () => {
      while (foregroundRequests.size > 0) {
        await Promise.allSettled([...foregroundRequests]);
      }
    },

    cancelAll: () => {
      transport.cancelAll();
      unconfirmedWrites.clear();
    },
  };
};
