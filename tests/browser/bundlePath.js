const path = require('node:path');

module.exports = {
  BUNDLE_PATH: path.join(__dirname, '../../output/browser-tests/app.js'),
};
