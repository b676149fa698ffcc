const {createHash, X509Certificate} = require('node:crypto');
const {formatValue, Violation} = require('../Violation');

// TrustKit blocks the connection when it cannot hash a key of the chain.
const PINNABLE_KEY_TYPES = [
  'rsa 2048',
  'rsa 3072',
  'rsa 4096',
  'ec prime256v1',
  'ec secp384r1',
];
const UNKNOWN_ISSUER_CODE = /SELF_SIGNED|UNABLE_TO_(GET_ISSUER|VERIFY_LEAF)/;

const getPublicKey = ({raw}) => new X509Certificate(raw).publicKey;

const computePin = certificate =>
  createHash('sha256')
    .update(getPublicKey(certificate).export({type: 'spki', format: 'der'}))
    .digest('base64');

const getKeyType = certificate => {
  const {asymmetricKeyType, asymmetricKeyDetails} = getPublicKey(certificate);
  const {modulusLength, namedCurve} = asymmetricKeyDetails;
  return `${asymmetricKeyType} ${modulusLength ?? namedCurve ?? ''}`.trim();
};

const describeHandshakeError = ({code, message}) =>
  UNKNOWN_ISSUER_CODE.test(code)
    ? `${message} (send the intermediate certificates, or pass a private CA with --ca)`
    : message.trim() || code;

/** Resolves to the pin of the served key, or to undefined when the handshake fails. */
const checkTls = ({baseUrl, httpClient, report}) =>
  report.checkRule('tls', async () => {
    const request = `TLS handshake with ${new URL(baseUrl).host}`;
    const chain = await httpClient.fetchCertificateChain().catch(error => {
      throw new Violation({
        request,
        expected: 'a trusted certificate for the host',
        actual: describeHandshakeError(error),
      });
    });
    report.addFindings(
      'key-type',
      chain
        .filter(
          certificate => !PINNABLE_KEY_TYPES.includes(getKeyType(certificate)),
        )
        .map(certificate => ({
          severity: 'fail',
          request,
          expected: PINNABLE_KEY_TYPES.join(', '),
          actual: `${getKeyType(certificate)} in ${formatValue(certificate.subject?.CN)}`,
        })),
    );
    return computePin(chain[0]);
  });

module.exports = {checkTls};
