import {REQUEST_TIMEOUT_MS} from '../config/limits';
import {parseJson} from '../utils/parseJson';
import {getHost, parseUrl} from '../utils/serverAddress';
import {ApiError, createResponseError, parseResponse} from './ApiError';
import {discoverySchema} from './schemas';

const MAX_LOGO_BASE64_LENGTH = 700 * 1024;
const LOGO_TYPES_BY_BASE64_PREFIX = {iVBORw: 'image/png', '/9j/': 'image/jpeg'};

export const fetchDiscovery = (apiClient, options) =>
  apiClient.request({
    path: '/discovery',
    schema: discoverySchema,
    isPublic: true,
    ...options,
  });

const fetchAdvertisedPins = async (platform, baseUrl, language) => {
  const {status, text} = await platform
    .fetchUnpinnedDiscovery(`${baseUrl}/discovery`, {
      headers: {
        Accept: 'application/json',
        'Accept-Language': language,
        'Cache-Control': 'no-store',
      },
      timeoutMs: REQUEST_TIMEOUT_MS,
    })
    .catch(error => {
      throw new ApiError(
        error.isCertificateError ? 'certificate_untrusted' : 'unreachable',
      );
    });
  if (status >= 500) {
    throw createResponseError({status, data: parseJson(text)});
  }
  try {
    return parseResponse(discoverySchema, status === 200 && parseJson(text))
      .pinnedKeyHashes;
  } catch {
    throw new ApiError('unsupported_server');
  }
};

/** Resolves to the logo as a data URI, or to null. Android's Image would fetch it unpinned. */
export const fetchLogo = async (
  {apiClient, platform: {fileSystem}},
  {baseUrl, logoUrl},
) => {
  if (!logoUrl) {
    return null;
  }
  try {
    const data = await apiClient.request({
      url: parseUrl(logoUrl, `${baseUrl}/`).href,
      responseType: fileSystem.binaryResponseType,
      isPublic: true,
      isBackground: true,
    });
    const base64 = await fileSystem.readResponseAsBase64(data);
    const [, mimeType] =
      Object.entries(LOGO_TYPES_BY_BASE64_PREFIX).find(([prefix]) =>
        base64.startsWith(prefix),
      ) ?? [];
    return mimeType && base64.length <= MAX_LOGO_BASE64_LENGTH
      ? `data:${mimeType};base64,${base64}`
      : null;
  } catch {
    // The screens show a generic icon without it.
    return null;
  }
};

/**
 * Learns a server's pins without pinning, applies them, and then reads the profile
 * through the pinned connection, which proves that the server holds a pinned key.
 */
export const discoverServer = async (
  {apiClient, platform},
  baseUrl,
  language,
) => {
  const pinnedKeyHashes = await fetchAdvertisedPins(
    platform,
    baseUrl,
    language,
  );
  if (
    platform.certificatePinning.requiresRestart(
      getHost(baseUrl),
      pinnedKeyHashes,
    )
  ) {
    throw new ApiError('restart_required');
  }
  apiClient.setServer({baseUrl, pinnedKeyHashes});
  const profile = {
    ...(await fetchDiscovery(apiClient)),
    baseUrl,
    pinnedKeyHashes,
  };
  return {
    ...profile,
    logoDataUri: await fetchLogo({apiClient, platform}, profile),
  };
};
