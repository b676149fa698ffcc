const path = require('node:path');
const {buildBundle} = require('./buildBundle');

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const buildBundles = async () => {
  for (const platform of ['android', 'ios']) {
    const {outputDirectory, bundleByteCount, bytecodeByteCount} =
      await buildBundle(platform);
    console.log(
      `${platform}: JavaScript ${formatMegabytes(bundleByteCount)}, ` +
        `Hermes bytecode ${formatMegabytes(bytecodeByteCount)}, ` +
        `in ${path.relative(process.cwd(), outputDirectory)}`,
    );
  }
};

buildBundles().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
