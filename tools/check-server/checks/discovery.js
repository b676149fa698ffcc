const {assertStatus} = require('../validateResponse');
const {assertEqual, formatValue, Violation} = require('../Violation');

const MAX_LOGO_BYTES = 500 * 1024;
const PNG_OR_JPEG_SIGNATURE = /^(89504e47|ffd8ff)/;

/** The app connects with any pin, but shows the first one to the user as the server's key. */
const checkServedKey = ({request, body: {pinnedKeyHashes}}, pin) => {
  if (pinnedKeyHashes[0] !== pin) {
    throw new Violation({
      severity: pinnedKeyHashes.includes(pin) ? 'warn' : 'fail',
      request,
      expected: `pinnedKeyHashes to start with ${pin}`,
      actual: formatValue(pinnedKeyHashes),
    });
  }
};

const checkBackupPin = ({request, body: {pinnedKeyHashes}}) => {
  if (new Set(pinnedKeyHashes).size < 2) {
    throw new Violation({
      request,
      expected: 'at least 2 distinct pinnedKeyHashes',
      actual: formatValue(pinnedKeyHashes),
    });
  }
};

const checkLogo = async ({baseUrl, api}, discoveryResponse) => {
  const {logoUrl} = discoveryResponse.body;
  const url = URL.parse(logoUrl, `${baseUrl}/`);
  assertEqual(discoveryResponse, 'the origin of logoUrl', {
    expected: new URL(baseUrl).origin,
    actual: url?.origin,
  });
  const response = await api.sendRequest({
    method: 'GET',
    path: url.pathname + url.search,
  });
  assertStatus(response, [200]);
  const {request, bytes} = response;
  const signature = bytes.toString('hex', 0, 4);
  if (!PNG_OR_JPEG_SIGNATURE.test(signature) || bytes.length > MAX_LOGO_BYTES) {
    throw new Violation({
      request,
      expected: `a PNG or JPEG of at most ${MAX_LOGO_BYTES} bytes`,
      actual: `${bytes.length} bytes that start with 0x${signature}`,
    });
  }
};

/** Resolves to the discovery body, or to undefined when the app would send no credentials. */
const checkDiscovery = async (context, pin) => {
  const {api, report} = context;
  const response = await report.checkRule('discovery', () =>
    api.callOperation('getDiscovery'),
  );
  if (!response) {
    return undefined;
  }
  await report.checkRule('served-key', () => checkServedKey(response, pin));
  await report.checkRule('backup-pin', () => checkBackupPin(response));
  if (response.body.logoUrl) {
    await report.checkRule('logo', () => checkLogo(context, response));
  } else {
    report.skipRule('logo', 'discovery has no logoUrl');
  }
  return response.body.pinnedKeyHashes.includes(pin)
    ? response.body
    : undefined;
};

module.exports = {checkDiscovery};
