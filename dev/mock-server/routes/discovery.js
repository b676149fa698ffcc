const {Router} = require('express');
const {readFixtureFile} = require('../domain/attachments');

const router = Router();

router.get('/discovery', (request, response) => {
  const {
    name,
    hasLogo,
    basePath,
    apiVersion,
    modules,
    policy,
    limits,
    eventsEnabled,
  } = request.organization.settings;
  response.reply({
    orgName: name,
    logoUrl: hasLogo
      ? `https://${request.host}${basePath}/logo.png`
      : undefined,
    apiVersion,
    pinnedKeyHashes: request.advertisedPins,
    modules: Object.entries(modules).map(([key, enabled]) => ({key, enabled})),
    policy,
    limits,
    eventsEnabled,
  });
});

router.get('/logo.png', (request, response) =>
  response.type('png').send(readFixtureFile('logo.png')),
);

module.exports = router;
