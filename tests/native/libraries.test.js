const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const {
  PROJECT_ROOT,
  readText,
  resolvePath,
  runNode,
} = require('./projectFiles');

const isNativeLibrary = name =>
  name !== 'react-native' &&
  fs.existsSync(resolvePath(`node_modules/${name}/android`));

const nativeLibraries = Object.keys(dependencies).filter(isNativeLibrary);

describe('autolinking', () => {
  const config = JSON.parse(
    runNode([
      require.resolve('@react-native-community/cli/build/bin.js'),
      'config',
    ]),
  );

  it.each(['android', 'ios'])('finds each native library on %s', platform => {
    const linkedLibraries = Object.values(config.dependencies)
      .filter(({platforms}) => platforms[platform])
      .map(({name}) => name);

    expect(linkedLibraries.sort()).toEqual([...nativeLibraries].sort());
  });

  it('finds both app projects', () => {
    expect(config.project).toMatchObject({
      android: {mainActivity: '.MainActivity'},
      ios: {xcodeProject: {name: expect.stringMatching(/^Dojang\./)}},
    });
  });
});

describe('codegen', () => {
  const specNames = nativeLibraries
    .map(name => JSON.parse(readText(`node_modules/${name}/package.json`)))
    .map(({codegenConfig}) => codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(({name}) => name);
  let outputDirectory;

  beforeEach(() => {
    outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dojang-codegen-'));
  });
  afterEach(() => fs.rmSync(outputDirectory, {recursive: true}));

  it.each(['android', 'ios'])(
    "generates each library's spec for %s",
    platform => {
      runNode(
        [
          resolvePath(
            'node_modules/react-native/scripts/generate-codegen-artifacts.js',
          ),
          `--path=${PROJECT_ROOT}`,
          `--targetPlatform=${platform}`,
          `--outputPath=${outputDirectory}`,
          '--forceOutputPath',
        ],
        {env: {...process.env, TMPDIR: outputDirectory}},
      );

      const generatedPaths = fs
        .readdirSync(outputDirectory, {recursive: true})
        .join('\n');
      expect(specNames.filter(name => !generatedPaths.includes(name))).toEqual(
        [],
      );
    },
  );
});
