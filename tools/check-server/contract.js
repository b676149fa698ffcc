const fs = require('node:fs');
const path = require('node:path');
const Ajv = require('ajv/dist/2020');
const addFormats = require('ajv-formats');
const YAML = require('yaml');

const contract = YAML.parse(
  fs.readFileSync(path.join(__dirname, '../../docs/openapi.yaml'), 'utf8'),
);
// Strict mode rejects the keywords that OpenAPI adds to JSON Schema.
const ajv = addFormats(
  new Ajv({allErrors: true, strict: false, verbose: true}),
);

/** Returns a copy of `node` in which each `$ref` is replaced by its target. */
const dereference = node => {
  if (Array.isArray(node)) {
    return node.map(dereference);
  }
  if (node === null || typeof node !== 'object') {
    return node;
  }
  if (node.$ref) {
    const keys = node.$ref.split('/').slice(1);
    return dereference(keys.reduce((parent, key) => parent[key], contract));
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, dereference(child)]),
  );
};

/** The operations of docs/openapi.yaml, each with its `method` and `path`. */
const OPERATIONS = Object.entries(dereference(contract.paths)).flatMap(
  ([operationPath, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      parameters: [],
      ...operation,
      method: method.toUpperCase(),
      path: operationPath,
      isProtected: (operation.security ?? contract.security).length > 0,
    })),
);

const getOperation = operationId =>
  OPERATIONS.find(operation => operation.operationId === operationId);

const hasParameter = (operation, name) =>
  operation.parameters.some(parameter => parameter.name === name);

const isModuleEnabled = (discovery, moduleKey) =>
  discovery.modules.some(({key, enabled}) => key === moduleKey && enabled);

const isOperationEnabled = (operation, discovery) => {
  const {'x-module': moduleKey, 'x-discovery-flag': flagName} = operation;
  return (
    (!moduleKey || isModuleEnabled(discovery, moduleKey)) &&
    (!flagName || discovery[flagName] === true)
  );
};

const getSuccessStatus = operation =>
  Number(Object.keys(operation.responses).find(status => status < 300));

/** The `{schema, examples}` of a JSON response, or undefined for an empty or binary one. */
const getJsonContent = ({responses}, status) =>
  (responses[status] ?? responses.default).content?.['application/json'];

/** The codes that the contract allows in an error response with `status`. */
const listErrorCodes = (operation, status) =>
  Object.values(getJsonContent(operation, status).examples).map(
    example => example.value.code,
  );

/** Returns Ajv's errors. Ajv caches the compiled `schema`. */
const findSchemaErrors = (schema, value) =>
  ajv.validate(schema, value) ? [] : ajv.errors;

module.exports = {
  findSchemaErrors,
  getJsonContent,
  getOperation,
  getSuccessStatus,
  hasParameter,
  isModuleEnabled,
  isOperationEnabled,
  listErrorCodes,
  OPERATIONS,
};
