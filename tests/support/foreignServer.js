import {getJsonContent, OPERATIONS} from '../../tools/check-server/contract';

/** Flattens allOf, and picks the oneOf branch whose required properties `value` has. */
const resolveSchema = (schema, value) => {
  if (schema.oneOf) {
    return schema.oneOf.find(({required}) =>
      required.every(name => name in value),
    );
  }
  const parts = schema.allOf ?? [schema];
  return {
    required: parts.flatMap(part => part.required ?? []),
    properties: Object.assign({}, ...parts.map(part => part.properties)),
  };
};

/** Applies `reshapeObject(object, optionalNames)` to each object in `value` that `schema` describes. */
const reshapeValue = (schema, value, reshapeObject) => {
  if (Array.isArray(value)) {
    return value.map(item => reshapeValue(schema.items, item, reshapeObject));
  }
  if (!(schema.properties || schema.allOf || schema.oneOf)) {
    return value;
  }
  const {required, properties} = resolveSchema(schema, value);
  const entries = Object.entries(value).map(([name, item]) => [
    name,
    reshapeValue(properties[name], item, reshapeObject),
  ]);
  return reshapeObject(
    Object.fromEntries(entries),
    Object.keys(properties).filter(name => !required.includes(name)),
  );
};

const setProperties = (object, names, value) => ({
  ...object,
  ...Object.fromEntries(names.map(name => [name, value])),
});

export const omitOptionalProperties = (object, optionalNames) =>
  setProperties(object, optionalNames, undefined);

export const addNullAndUnknownProperties = (object, optionalNames) => ({
  ...setProperties(object, optionalNames, null),
  vendorCode: 'X1',
  vendorData: {tags: [1, null]},
});

const isErrorBody = body => 'code' in body;

/** Makes `server` pass each object of every successful JSON response through `reshapeObject`. */
export const reshapeResponses = (server, reshapeObject) =>
  OPERATIONS.filter(
    operation => operation.responses[200]?.content['application/json'],
  ).forEach(operation =>
    server.addFault({
      route: `^${operation.method} ${operation.path.replace(/\{\w+\}/g, '[^/]+')}$`,
      count: Infinity,
      rewriteBody: body =>
        isErrorBody(body)
          ? body
          : reshapeValue(
              getJsonContent(operation, 200).schema,
              body,
              reshapeObject,
            ),
    }),
  );
