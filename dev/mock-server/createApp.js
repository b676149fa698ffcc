const fs = require('node:fs');
const path = require('node:path');
const express = require('express');
const OpenApiValidator = require('express-openapi-validator');
const YAML = require('yaml');
const {HttpError} = require('./HttpError');
const {authenticate} = require('./middleware/authenticate');
const {createFaultInjector} = require('./middleware/faults');
const {addReply} = require('./middleware/reply');
const {sendError} = require('./middleware/sendError');

const CONTRACT_PATH = path.join(__dirname, '../../docs/openapi.yaml');
const ROUTERS = [
  require('./routes/discovery'),
  require('./routes/auth'),
  require('./routes/approvals'),
  require('./routes/directory'),
  require('./routes/attachments'),
  require('./routes/events'),
  require('./routes/mail'),
  require('./routes/calendar'),
  require('./routes/board'),
  require('./routes/assistant'),
];

/** Selects the organization by host, records the request and strips the base path. */
const createRequestResolver = state => (request, response, next) => {
  const organization =
    state.organizations.find(
      ({settings}) => settings.host === request.hostname,
    ) ?? state.organizations[0];
  const {basePath} = organization.settings;
  state.requests.push({
    route: `${request.method} ${request.path}`,
    query: {...request.query},
    headers: request.headers,
    body: request.body,
  });
  response.set('Cache-Control', 'no-store');
  request.organization = organization;
  request.language = request.acceptsLanguages('en', 'ko') || 'en';
  request.advertisedPins = state.advertisedKeyNames.map(
    name => state.keys[name].pin,
  );
  if (!request.url.startsWith(`${basePath}/`)) {
    throw new HttpError(404, 'not_found');
  }
  request.url = request.url.slice(basePath.length);
  // The validator matches routes against originalUrl.
  request.originalUrl = request.url;
  next();
};

/** The API of docs/openapi.yaml. Every request and response is validated against it. */
const createApp = state =>
  express()
    .set('etag', false)
    .set('trust proxy', 'loopback')
    .use(express.json({limit: '5mb'}))
    .use(createRequestResolver(state))
    .use(createFaultInjector(state))
    .use(authenticate)
    .use(
      OpenApiValidator.middleware({
        apiSpec: YAML.parse(fs.readFileSync(CONTRACT_PATH, 'utf8')),
        validateApiSpec: false,
        validateRequests: {allowUnknownQueryParameters: false},
        validateResponses: true,
        validateSecurity: false,
        ignorePaths: /\/logo\.png$/,
        fileUploader: {defParamCharset: 'utf8'},
      }),
    )
    .use(addReply)
    .use(ROUTERS)
    .use(sendError);

module.exports = {createApp};
