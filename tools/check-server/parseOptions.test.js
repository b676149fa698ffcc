const {parseOptions} = require('./parseOptions');

const URL_ARGUMENT = 'https://gw.example.com';

const createEnvironment = userIdsByRole =>
  Object.fromEntries(
    Object.entries(userIdsByRole).flatMap(([role, userId]) => [
      [`DOJANG_${role}_ID`, userId],
      [`DOJANG_${role}_PASSWORD`, ' secret '],
    ]),
  );

it.each([
  ['gw.example.com', 'https://gw.example.com'],
  [' Https://GW.Example.com./ ', 'https://gw.example.com'],
  ['gw.example.com:8443/Mobile/api/', 'https://gw.example.com:8443/Mobile/api'],
])('reads the base URL %j as %s', (input, baseUrl) => {
  expect(parseOptions([input], {}).baseUrl).toBe(baseUrl);
});

it('takes a password as it is written', () => {
  expect(
    parseOptions([URL_ARGUMENT], createEnvironment({APPROVER: 'kim '}))
      .accounts,
  ).toEqual([{role: 'approver', userId: 'kim', password: ' secret '}]);
});

it.each([
  [[], {}, 'Expected 1 base URL'],
  [['http://gw.example.com'], {}, 'must use https'],
  [['https://'], {}, 'not a valid URL'],
  [['https://kim:secret@gw.example.com'], {}, 'must not contain a user name'],
  [[URL_ARGUMENT, '--wirte'], {}, '--wirte'],
  [[URL_ARGUMENT, '--ca', __filename], {}, 'not a readable certificate'],
  [[URL_ARGUMENT], {DOJANG_DRAFTER_ID: 'kim'}, 'DOJANG_DRAFTER_PASSWORD'],
  [
    [URL_ARGUMENT, '--write'],
    createEnvironment({DRAFTER: 'kim'}),
    'three different accounts',
  ],
  [
    [URL_ARGUMENT, '--write'],
    createEnvironment({DRAFTER: 'kim', APPROVER: 'lee', OUTSIDER: 'Kim'}),
    'three different accounts',
  ],
])('refuses %j with the environment %j', (args, environment, message) => {
  expect(() => parseOptions(args, environment)).toThrow(message);
});
