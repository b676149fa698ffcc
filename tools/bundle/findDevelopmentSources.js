const path = require('node:path');

const DEVELOPMENT_DIRECTORIES = ['dev', 'tests', 'tools'];

/** Returns those of a source map's `sources` that a release must not contain, relative to `projectRoot`. */
const findDevelopmentSources = (sources, projectRoot) =>
  sources
    .map(source =>
      path.relative(projectRoot, path.resolve(projectRoot, source)),
    )
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );

module.exports = {findDevelopmentSources};
