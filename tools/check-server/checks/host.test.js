const {checkHost} = require('./host');

it.each([
  'gw.example.com',
  'gw.hanul.ac.kr',
  'mobile.example.go.kr',
  'gw.home.arpa',
])('accepts %s', host => {
  expect(checkHost(host)).toEqual([]);
});

it.each([
  '10.0.0.5',
  '[fd00::1]',
  'groupware',
  'gw.local',
  'gw.internal',
  'gw.corp',
  'gw.lan',
  'gw.test',
  'gw.hanul',
  'ac.kr',
  'localhost.corp',
])('fails %s', host => {
  expect(checkHost(host)).toMatchObject([{severity: 'fail', actual: host}]);
});

it.each(['localhost', '127.0.0.1', '[::1]'])('only warns about %s', host => {
  expect(checkHost(host)).toMatchObject([{severity: 'warn'}]);
});
