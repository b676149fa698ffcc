const {execFile} = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const {promisify} = require('node:util');
const {findDevelopmentSources} = require('./findDevelopmentSources');

const PROJECT_ROOT = path.join(__dirname, '../..');
const CLI_PATH = require.resolve('@react-native-community/cli/build/bin.js');
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runProgram = (programPath, parameters) =>
  promisify(execFile)(programPath, parameters, {cwd: PROJECT_ROOT}).catch(
    error => {
      // The React Native CLI prints bundling errors on stdout.
      throw new Error(`${error.message}${error.stdout ?? ''}`);
    },
  );

// Release builds leave minification to Hermes.
const runMetro = (platform, bundlePath) =>
  runProgram(process.execPath, [
    CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);

// -output-source-map moves debug information out of the bytecode, as in a release build.
const runHermesCompiler = (bundlePath, bytecodePath) =>
  runProgram(
    path.join(
      path.dirname(require.resolve('hermes-compiler/package.json')),
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );

const assertNoDevelopmentSource = async sourceMapPath => {
  const {sources} = JSON.parse(await fs.readFile(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, PROJECT_ROOT);
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
};

/**
 * Builds the release bundle and the Hermes bytecode of `platform` (android or ios)
 * into output/bundles/<platform>/. Rejects when the bundle contains development code.
 */
const buildBundle = async platform => {
  const outputDirectory = path.join(PROJECT_ROOT, 'output/bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await fs.rm(outputDirectory, {recursive: true, force: true});
  await fs.mkdir(outputDirectory, {recursive: true});

  await runMetro(platform, bundlePath);
  await assertNoDevelopmentSource(`${bundlePath}.map`);
  await runHermesCompiler(bundlePath, bytecodePath);

  return {
    outputDirectory,
    bundleByteCount: (await fs.stat(bundlePath)).size,
    bytecodeByteCount: (await fs.stat(bytecodePath)).size,
  };
};

module.exports = {buildBundle};
