const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {DOMParser, onWarningStopParsing} = require('@xmldom/xmldom');

const PROJECT_ROOT = path.join(__dirname, '../..');

const resolvePath = relativePath => path.join(PROJECT_ROOT, relativePath);

const readText = relativePath =>
  fs.readFileSync(resolvePath(relativePath), 'utf8');

/** Lists the files below `directory`, relative to the project root. */
const listFiles = directory =>
  fs
    .readdirSync(resolvePath(directory), {recursive: true})
    .filter(name => !name.endsWith('.DS_Store'))
    .map(name => path.posix.join(directory, name))
    .filter(file => fs.statSync(resolvePath(file)).isFile());

/** Throws when the file is not well-formed. */
const parseXml = relativePath =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    readText(relativePath),
    'text/xml',
  );

/** Returns the attributes of each `tagName` element below `parent`. */
const listAttributes = (parent, tagName) =>
  [...parent.getElementsByTagName(tagName)].map(({attributes}) =>
    Object.fromEntries([...attributes].map(({name, value}) => [name, value])),
  );

/** Runs Node in the project root, and returns its standard output. */
const runNode = (parameters, options) =>
  execFileSync(process.execPath, parameters, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    ...options,
  });

// plist is an ES module, which Jest cannot load without a transform.
const PRINT_PLIST_SCRIPT = `
  import {text} from 'node:stream/consumers';
  import {parse} from 'plist';
  console.log(JSON.stringify(parse(await text(process.stdin))));`;

const parsePlist = relativePath =>
  JSON.parse(
    runNode(['--input-type=module', '--eval', PRINT_PLIST_SCRIPT], {
      input: readText(relativePath),
    }),
  );

module.exports = {
  PROJECT_ROOT,
  listAttributes,
  listFiles,
  parsePlist,
  parseXml,
  readText,
  resolvePath,
  runNode,
};
