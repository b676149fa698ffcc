const {parse} = require('tldts');

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** TrustKit, which pins on iOS, accepts only a name below a public suffix. Returns the findings. */
const checkHost = host => {
  const {isIcann, domain} = parse(host);
  if (isIcann && domain) {
    return [];
  }
  return [
    {
      severity: LOOPBACK_HOST.test(host) ? 'warn' : 'fail',
      request: 'none (the base URL)',
      expected: 'a name below a public suffix, such as gw.example.ac.kr',
      actual: host,
    },
  ];
};

module.exports = {checkHost};
