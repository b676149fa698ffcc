const {X509Certificate, createHash} = require('node:crypto');
const selfsigned = require('selfsigned');
const organizations = require('./fixtures/organizations.json');

const HOSTS = [
  ...organizations.map(({host}) => host),
  'gw.example.com',
  'localhost',
];
const SAN_TYPE = {dns: 2, ipAddress: 7};
const KEY_OPTIONS = {keyType: 'ec', curve: 'P-256', algorithm: 'sha256'};

const computePin = certificatePem =>
  createHash('sha256')
    .update(
      new X509Certificate(certificatePem).publicKey.export({
        type: 'spki',
        format: 'der',
      }),
    )
    .digest('base64');

const createServerKey = async ca => {
  const pems = await selfsigned.generate(
    [{name: 'commonName', value: HOSTS[0]}],
    {
      ...KEY_OPTIONS,
      ca,
      extensions: [
        {
          name: 'subjectAltName',
          altNames: [
            ...HOSTS.map(value => ({type: SAN_TYPE.dns, value})),
            {type: SAN_TYPE.ipAddress, ip: '127.0.0.1'},
          ],
        },
      ],
    },
  );
  return {
    key: pems.private,
    cert: pems.cert,
    pin: computePin(pems.cert),
    isTrusted: Boolean(ca),
  };
};

/** Generates a CA, three keys that it signed (A, B, C) and one that it did not. */
const createCertificates = async () => {
  const pems = await selfsigned.generate(
    [{name: 'commonName', value: 'Dojang mock CA'}],
    {
      ...KEY_OPTIONS,
      extensions: [
        {name: 'basicConstraints', cA: true, critical: true},
        {name: 'keyUsage', keyCertSign: true, critical: true},
      ],
    },
  );
  const ca = {key: pems.private, cert: pems.cert};
  return {
    caCertificate: pems.cert,
    keys: {
      A: await createServerKey(ca),
      B: await createServerKey(ca),
      C: await createServerKey(ca),
      selfSigned: await createServerKey(),
    },
  };
};

module.exports = {createCertificates};
