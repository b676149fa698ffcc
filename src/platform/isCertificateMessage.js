const CERTIFICATE_MESSAGE =
  /certificate|not verified|CertPathValidator|Trust anchor|인증서/i;

/** Both platforms report a certificate failure only as text, which iOS localizes. */
export const isCertificateMessage = message =>
  CERTIFICATE_MESSAGE.test(message);
