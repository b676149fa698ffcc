const fs = require('node:fs');
const path = require('node:path');
const {buildPreviewBundle} = require('../../dev/preview/startPreviewServer');
const {BUNDLE_PATH} = require('./bundlePath');

/** Builds the preview once for all browser tests. A development build reports React's warnings. */
module.exports = async () => {
  fs.mkdirSync(path.dirname(BUNDLE_PATH), {recursive: true});
  fs.writeFileSync(
    BUNDLE_PATH,
    await buildPreviewBundle({isDevelopment: true}),
  );
};
