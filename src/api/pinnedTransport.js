import axios from 'axios';
import {REQUEST_TIMEOUT_MS} from '../config/limits';
import {getHost, hasSameOrigin} from '../utils/serverAddress';
import {
  certificateRejected,
  requestUnanswered,
  responseReceived,
} from './apiActions';
import {ApiError, createResponseError} from './ApiError';

/** Encodes every reserved character. axios leaves several as they are, which strict servers refuse. */
const encodeQueryValue = value =>
  encodeURIComponent(value).replace(
    /[!'()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/** Sends every request of the app, to one server, after its pins are applied. */
export const createPinnedTransport = ({platform, dispatch, getLanguage}) => {
  const {certificatePinning, clock} = platform;
  const httpClient = axios.create({
    adapter: platform.httpAdapter,
    withCredentials: false,
    validateStatus: null,
    paramsSerializer: {encode: encodeQueryValue},
    headers: {'Cache-Control': 'no-store'},
  });
  const activeControllers = new Set();
  let server = null;

  const setServer = ({baseUrl, pinnedKeyHashes}) => {
    const isPinned = certificatePinning
      .applyPins(getHost(baseUrl), pinnedKeyHashes)
      .then(
        () => true,
        () => false,
      );
    server = {baseUrl, isPinned};
  };

  const reportMissingResponse = async (error, baseUrl, hasTimedOut) => {
    const isCertificateError =
      !hasTimedOut &&
      (await certificatePinning.isCertificateError(error, getHost(baseUrl)));
    dispatch(isCertificateError ? certificateRejected() : requestUnanswered());
    return new ApiError(
      isCertificateError ? 'certificate_untrusted' : 'unreachable',
    );
  };

  /** Resolves to the response, or to `{error, hasTimedOut}` when none arrived. */
  const sendWithTimeout = async (
    controller,
    {timeoutMs = REQUEST_TIMEOUT_MS, onProgress, ...config},
  ) => {
    let hasTimedOut = false;
    let isSettled = false;
    const startTimer = () =>
      clock.startTimer(() => {
        hasTimedOut = true;
        controller.abort();
      }, timeoutMs);
    let cancelTimer = startTimer();
    // A transfer times out only when it reports no progress.
    const reportProgress = ({loaded, total}) => {
      if (!isSettled) {
        cancelTimer();
        cancelTimer = startTimer();
        onProgress({loadedBytes: loaded, totalBytes: total});
      }
    };
    const progressConfig = onProgress && {
      [config.data ? 'onUploadProgress' : 'onDownloadProgress']: reportProgress,
    };
    try {
      return await httpClient.request({
        ...config,
        ...progressConfig,
        signal: controller.signal,
      });
    } catch (error) {
      return {error, hasTimedOut};
    } finally {
      isSettled = true;
      cancelTimer();
    }
  };

  const sendRequest = async (
    controller,
    {path, url: absoluteUrl, params, headers, isHtmlExpected, ...config},
  ) => {
    const {baseUrl, isPinned} = server;
    const url = httpClient.getUri({url: absoluteUrl ?? baseUrl + path, params});
    if (!hasSameOrigin(url, baseUrl)) {
      throw new ApiError('invalid_response');
    }
    if (!(await isPinned)) {
      throw new ApiError('unpinnable_host');
    }
    const result = await sendWithTimeout(controller, {
      ...config,
      url,
      headers: {'Accept-Language': getLanguage(), ...headers},
    });
    if (controller.signal.aborted && !result.hasTimedOut) {
      throw new ApiError('cancelled');
    }
    if (result.error) {
      throw await reportMissingResponse(
        result.error,
        baseUrl,
        result.hasTimedOut,
      );
    }
    // iOS follows redirects, also to hosts that are not pinned.
    if (!hasSameOrigin(result.request?.responseURL || url, baseUrl)) {
      throw new ApiError('invalid_response');
    }
    dispatch(responseReceived());
    if (result.status >= 300) {
      throw createResponseError(result);
    }
    // A proxy's sign-in page must not pass for a completed write or a file.
    if (
      result.status === 200 &&
      /^text\/html/i.test(result.headers['content-type']) &&
      !isHtmlExpected
    ) {
      throw new ApiError('invalid_response');
    }
    return result.data;
  };

  return {
    setServer,

    /** Takes `path` (or a same-origin `url`), `timeoutMs`, `onProgress`, `isHtmlExpected` and axios options. */
    send: async ({signal, ...options}) => {
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      activeControllers.add(controller);
      signal?.addEventListener('abort', abortRequest);
      if (signal?.aborted) {
        abortRequest();
      }
      try {
        return await sendRequest(controller, options);
      } finally {
        activeControllers.delete(controller);
        signal?.removeEventListener('abort', abortRequest);
      }
    },

    cancelAll: () =>
      activeControllers.forEach(controller => controller.abort()),
  };
};
