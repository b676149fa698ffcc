const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');
const {
  buildPreviewBundle,
  startPreviewServer,
} = require('../../dev/preview/startPreviewServer');
const {launchChromium} = require('../browser/launchChromium');
const {openPhone} = require('../browser/openPhone');

const USAGE = `Usage: npm run screenshots -- [--scene <pattern>] [--variant <pattern>] [--scale <number>]

Writes output/screenshots/<variant>/<name>.png. Both patterns are regular expressions:
a scene is named like approval/box, and a variant like ko-dark-320.`;

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/screenshots');
const HEIGHTS_BY_WIDTH = {390: 844, 320: 640};
// Longer than any transition of the app.
const SETTLE_DELAY_MS = 450;

const VARIANTS = ['en', 'ko'].flatMap(language =>
  ['light', 'dark'].flatMap(colorScheme =>
    [390, 320].map(width => ({
      name: `${language}-${colorScheme}-${width}`,
      language,
      colorScheme,
      width,
      height: HEIGHTS_BY_WIDTH[width],
    })),
  ),
);

/** Each file exports scenes by name: `async ({phone, server, capture}) => {}`, which starts from a fresh install. */
const listScenes = () =>
  fs.readdirSync(SCENE_DIRECTORY).flatMap(fileName => {
    const group = path.basename(fileName, '.js');
    return Object.entries(require(path.join(SCENE_DIRECTORY, fileName))).map(
      ([name, play]) => ({group, name: `${group}/${name}`, play}),
    );
  });

/** Resolves to whether the scene played to its end. */
const playScene = async (browser, {url, mockServer}, scene, variant) => {
  mockServer.reset();
  const phone = await openPhone(browser, url, variant);
  const capture = async name => {
    await phone.page.waitForTimeout(SETTLE_DELAY_MS);
    await phone.page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        variant.name,
        `${scene.group}-${name}.png`,
      ),
    });
  };
  try {
    await scene.play({phone, server: mockServer, capture});
    return true;
  } catch (error) {
    console.error(`${scene.name} failed in ${variant.name}: ${error.message}`);
    await capture('FAILED');
    return false;
  } finally {
    await phone.close();
  }
};

const takeScreenshots = async () => {
  const {values: options} = parseArgs({
    options: {
      scene: {type: 'string', default: ''},
      variant: {type: 'string', default: ''},
      scale: {type: 'string', default: '1'},
      help: {type: 'boolean'},
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const previewServer = await startPreviewServer({
    bundleCode: await buildPreviewBundle({isDevelopment: false}),
  });
  const browser = await launchChromium();
  for (const variant of VARIANTS.filter(({name}) =>
    name.match(options.variant),
  )) {
    for (const scene of listScenes().filter(({name}) =>
      name.match(options.scene),
    )) {
      if (
        !(await playScene(browser, previewServer, scene, {
          ...variant,
          deviceScaleFactor: Number(options.scale),
        }))
      ) {
        process.exitCode = 1;
      }
    }
    console.log(
      path.relative(process.cwd(), path.join(OUTPUT_DIRECTORY, variant.name)),
    );
  }
  await browser.close();
  await previewServer.close();
};

takeScreenshots();
