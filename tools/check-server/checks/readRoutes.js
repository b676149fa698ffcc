const {hasParameter, isOperationEnabled, OPERATIONS} = require('../contract');
const {listSampleParameters} = require('../sampleParameters');
const {checkBox} = require('./boxes');
const {checkPaging} = require('./paging');

const MAX_SAMPLE_COUNT = 3;
const ATTACHMENTS_PATH = '/attachments';
const LAST_PATH_PARAMETER = /^(?<listPath>.*)\/\{(?<name>\w+)\}/;

/**
 * The parameters with which to call `operation`. The values of a path parameter are
 * the ids that the path before it has listed: those of /boards for /boards/{id}/posts.
 */
const listParameters = (operation, samplesByPath) => {
  const {listPath, name} =
    LAST_PATH_PARAMETER.exec(operation.path)?.groups ?? {};
  return listPath
    ? (samplesByPath.get(listPath) ?? []).map(({parameters, id}) => ({
        ...parameters,
        [name]: id,
      }))
    : listSampleParameters(operation);
};

const addSamples = (samplesByPath, path, parameters, items = []) =>
  samplesByPath.set(path, [
    ...(samplesByPath.get(path) ?? []),
    ...items.slice(0, MAX_SAMPLE_COUNT).map(({id}) => ({parameters, id})),
  ]);

/** Calls `operations` as `session`, and resolves to those for which it had parameters. */
const readAsMember = async (context, operations, session) => {
  const {api, report} = context;
  const samplesByPath = new Map();
  const calledOperations = [];
  for (const operation of operations) {
    for (const parameters of listParameters(operation, samplesByPath)) {
      calledOperations.push(operation);
      const response = await report.checkRule('read-routes', () =>
        api.callOperation(operation.operationId, {session, parameters}),
      );
      if (!response?.body) {
        continue;
      }
      const {items, attachments} = response.body;
      addSamples(samplesByPath, operation.path, parameters, items);
      // A file can have 20 MiB, so only the first item with attachments supplies them.
      if (attachments?.length > 0 && !samplesByPath.has(ATTACHMENTS_PATH)) {
        addSamples(samplesByPath, ATTACHMENTS_PATH, {}, attachments);
      }
      if (hasParameter(operation, 'page')) {
        await checkPaging(context, operation, {session, parameters}, response);
      }
      if (hasParameter(operation, 'box')) {
        await checkBox(context, parameters.box, session, response);
      }
    }
  }
  return calledOperations;
};

const checkReadRoutes = async (context, sessions) => {
  const isDownload = ({path}) => path.startsWith(ATTACHMENTS_PATH);
  // Downloads come last, because any other response can name an attachment.
  const operations = OPERATIONS.filter(
    operation =>
      operation.method === 'GET' &&
      operation.isProtected &&
      isOperationEnabled(operation, context.discovery),
  ).sort((first, second) => isDownload(first) - isDownload(second));
  const calledOperations = [];
  for (const session of sessions) {
    calledOperations.push(
      ...(await readAsMember(context, operations, session)),
    );
  }
  context.report.addFindings(
    'read-routes',
    operations
      .filter(operation => !calledOperations.includes(operation))
      .map(({method, path}) => ({
        severity: 'warn',
        request: `${method} ${path}`,
        expected: 'an item that a test account can read',
        actual: 'none, so the route was not checked',
      })),
  );
};

module.exports = {checkReadRoutes};
