const {findDevelopmentSources} = require('./findDevelopmentSources');

describe('findDevelopmentSources', () => {
  it.each([
    'dev/fakes/clock.js',
    'dev/mock-server/fixtures/members.json',
    'tests/support/user.js',
    'tools/bundle/buildBundle.js',
  ])('reports %s', source => {
    expect(findDevelopmentSources([`/app/${source}`], '/app')).toEqual([
      source,
    ]);
  });

  it.each([
    '__prelude__',
    '/home/dev/app/src/App.jsx',
    '/home/dev/app/device.js',
    '/home/dev/app/node_modules/library/dev/index.js',
  ])('accepts %s in a project under a directory named dev', source => {
    expect(findDevelopmentSources([source], '/home/dev/app')).toEqual([]);
  });
});
