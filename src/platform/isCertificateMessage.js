const CERTIFICATE_MESSAGE =
  /certificate|not verified|CertPathValidator|Trust anchor|Chain validation failed|인증서/i;

// These messages contain the host name, which can itself contain "certificate".
const CONNECTION_MESSAGE = /^(Unable to resolve host|Failed to connect to)/i;

/** Both platforms report a certificate failure only as text, which iOS localizes. */
export const isCertificateMessage = message =>
  CERTIFICATE_MESSAGE.test(message) && !CONNECTION_MESSAGE.test(message);
