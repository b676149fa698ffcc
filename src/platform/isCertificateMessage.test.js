import {isCertificateMessage} from './isCertificateMessage';

describe('isCertificateMessage', () => {
  it.each([
    'Certificate pinning failure!\n  Peer certificate chain:',
    'Hostname gw.example not verified:',
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'Chain validation failed',
    'The certificate for this server is invalid.',
    '이 서버에 대한 인증서가 유효하지 않습니다.',
  ])('accepts %j', message => {
    expect(isCertificateMessage(message)).toBe(true);
  });

  it.each([
    '',
    undefined,
    'timeout',
    'The Internet connection appears to be offline.',
    'SSL handshake aborted: ssl=0x7b: I/O error during system call, Connection reset by peer',
    'Unable to resolve host "certificate.example": No address associated with hostname',
    'Failed to connect to certificate.example/192.0.2.1:443',
  ])('rejects %j', message => {
    expect(isCertificateMessage(message)).toBe(false);
  });
});
