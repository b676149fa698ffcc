const {once} = require('node:events');
const http = require('node:http');
const path = require('node:path');
const express = require('express');
const Metro = require('metro');
const {startMockServer} = require('../mock-server/startMockServer');
const metroConfig = require('./metro.config');

const ENTRY_FILE = 'dev/preview/index.js';
const FONT_DIRECTORIES = [
  path.join(__dirname, '../../src/assets/fonts'),
  path.dirname(
    require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  ),
];

/** Builds the preview once, as a release build unless `isDevelopment`, and resolves to its code. */
const buildPreviewBundle = async ({isDevelopment}) =>
  (
    await Metro.runBuild(metroConfig, {
      entry: ENTRY_FILE,
      platform: 'web',
      dev: isDevelopment,
      minify: false,
    })
  ).code;

/** Serves the bundle through Metro, and tells the pages at /changes when a source file changes. */
const addWatchingBundler = async app => {
  const {middleware, metroServer} = await Metro.createConnectMiddleware(
    metroConfig,
    {watch: true},
  );
  const watcher = metroServer.getBundler().getBundler().getWatcher();
  app.get('/app.js', (request, response, next) => {
    request.url = `/${ENTRY_FILE.replace('.js', '.bundle')}?platform=web&dev=true`;
    middleware(request, response, next);
  });
  app.get('/changes', (request, response) => {
    const sendChange = () => response.write('data: change\n\n');
    response.type('text/event-stream').flushHeaders();
    watcher.on('change', sendChange);
    response.on('close', () => watcher.off('change', sendChange));
  });
};

/**
 * Serves the preview on loopback: the frame and panel at /, the app alone at
 * /app.html, and the mock server under /mock-server. Without `bundleCode` it
 * rebuilds on change.
 */
const startPreviewServer = async ({
  port = 0,
  bundleCode,
  ...mockServerOptions
} = {}) => {
  const mockServer = await startMockServer(mockServerOptions);
  const app = express().use(express.static(path.join(__dirname, 'public')));
  FONT_DIRECTORIES.forEach(directory =>
    app.use('/fonts', express.static(directory)),
  );
  if (bundleCode) {
    app.get('/app.js', (request, response) =>
      response.type('js').send(bundleCode),
    );
  } else {
    await addWatchingBundler(app);
  }

  const server = http.createServer((request, response) => {
    if (request.url.startsWith('/mock-server/')) {
      request.url = request.url.slice('/mock-server'.length);
      mockServer.handlePlainRequest(request, response);
    } else {
      app(request, response);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${server.address().port}`,
    mockServer,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await mockServer.close();
    },
  };
};

module.exports = {buildPreviewBundle, startPreviewServer};
