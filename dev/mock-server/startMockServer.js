const {once} = require('node:events');
const http = require('node:http');
const https = require('node:https');
const express = require('express');
const {createCertificates} = require('./certificates');
const {createControls} = require('./controls');
const {createApp} = require('./createApp');

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Serves each control as `POST /controls/<name>` with a JSON array of arguments. */
const createControlApp = controls =>
  express().post(
    '/controls/:name',
    express.json({limit: '50mb'}),
    ({params, body}, response) =>
      response.json({result: controls[params.name](...body)}),
  );

/**
 * Starts the API on two loopback ports: one with TLS, and a plain one for the
 * mock transport, which also serves the controls. Port 0 picks a free port.
 */
const startMockServer = async ({
  httpPort = 0,
  httpsPort = 0,
  onTwoFactorCode,
} = {}) => {
  const {caCertificate, keys} = await createCertificates();
  const state = {keys};
  const app = createApp(state);
  const httpsServer = https.createServer(app);
  const controls = createControls(state, ({key, cert}) => {
    httpsServer.setSecureContext({key, cert});
    httpsServer.closeAllConnections();
  });
  const controlApp = createControlApp(controls);
  const handlePlainRequest = (request, response) =>
    (request.url.startsWith('/controls/') ? controlApp : app)(
      request,
      response,
    );
  const httpServer = http.createServer(handlePlainRequest);

  app.on('twoFactorCode', challenge => {
    state.twoFactorCode = challenge.code;
    onTwoFactorCode?.(challenge);
  });
  controls.reset();
  await Promise.all([
    once(httpServer.listen(httpPort, LOOPBACK_ADDRESS), 'listening'),
    once(httpsServer.listen(httpsPort, LOOPBACK_ADDRESS), 'listening'),
  ]);

  return {
    ...controls,
    caCertificate,
    keys,
    handlePlainRequest,
    httpPort: httpServer.address().port,
    httpsPort: httpsServer.address().port,
    getOrganization: () => state.organizations[0],
    getDocument: documentId => state.organizations[0].documents.get(documentId),
    /** The requests received since the last reset whose "METHOD /path" matches `routePattern`. */
    listRequests: (routePattern = '') =>
      state.requests.filter(({route}) => new RegExp(routePattern).test(route)),
    close: () =>
      Promise.all(
        [httpServer, httpsServer].map(server => {
          server.close();
          server.closeAllConnections();
          return once(server, 'close');
        }),
      ),
  };
};

module.exports = {startMockServer};
