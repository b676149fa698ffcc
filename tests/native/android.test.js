const path = require('node:path');
const {name: appName} = require('../../app.json');
const {version} = require('../../package.json');
const {
  listAttributes,
  listFiles,
  parseXml,
  readText,
} = require('./projectFiles');

const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/dojang/mobile`;

const xmlFiles = listFiles('android/app/src').filter(file =>
  file.endsWith('.xml'),
);

describe('the Android manifest', () => {
  const manifest = parseXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  const permissions = listAttributes(manifest, 'uses-permission');
  const listPermissions = mergeRule =>
    permissions
      .filter(permission => permission['tools:node'] === mergeRule)
      .map(permission => permission['android:name'].split('.').pop());

  it('disables backups and applies the security configurations', () => {
    expect(listAttributes(manifest, 'application')).toMatchObject([
      {
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
        'android:networkSecurityConfig': '@xml/network_security_config',
      },
    ]);
  });

  // Declaring CAMERA would make the image picker need a runtime permission.
  it('asks only for network access', () => {
    expect(listPermissions(undefined)).toEqual(['INTERNET']);
  });

  it("removes the libraries' storage and download permissions", () => {
    expect(listPermissions('remove').sort()).toEqual([
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has one portrait activity that a link reuses', () => {
    expect(listAttributes(manifest, 'activity')).toMatchObject([
      {
        'android:screenOrientation': 'portrait',
        'android:launchMode': 'singleTask',
      },
    ]);
  });

  it('opens dojang://approval links from a browser', () => {
    const linkFilter = manifest.getElementsByTagName('data')[0].parentNode;

    expect(listAttributes(linkFilter, 'data')).toEqual([
      {'android:scheme': 'dojang', 'android:host': 'approval'},
    ]);
    expect(listAttributes(linkFilter, 'category')).toContainEqual({
      'android:name': 'android.intent.category.BROWSABLE',
    });
  });
});

describe('the Android resources', () => {
  it.each(xmlFiles)('%s is well-formed', file => {
    expect(() => parseXml(file)).not.toThrow();
  });

  it('defines every resource that it references', () => {
    const definitions = xmlFiles.flatMap(file => [
      `@${path.basename(path.dirname(file)).split('-')[0]}/${path.basename(file, '.xml')}`,
      ...[
        ...readText(file).matchAll(/<(color|string|style) name="(\w+)"/g),
      ].map(([, type, name]) => `@${type}/${name}`),
    ]);

    // The abc_ drawables come from AppCompat.
    const references = xmlFiles.flatMap(
      file => readText(file).match(/@\w+\/(?!abc_)\w+/g) ?? [],
    );

    expect(definitions).toEqual(expect.arrayContaining(references));
  });

  it.each([
    ['main', 'false'],
    ['debug', 'true'],
  ])(
    'in src/%s sets cleartextTrafficPermitted to %s',
    (sourceSet, expected) => {
      const configuration = parseXml(
        `android/app/src/${sourceSet}/res/xml/network_security_config.xml`,
      );

      expect(listAttributes(configuration, 'base-config')).toEqual([
        {cleartextTrafficPermitted: expected},
      ]);
      expect(listAttributes(configuration, 'domain-config')).toEqual([]);
    },
  );

  it.each(['cloud-backup', 'device-transfer'])(
    "excludes the app's data from %s",
    tagName => {
      const [rules] = parseXml(
        `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
      ).getElementsByTagName(tagName);

      expect(listAttributes(rules, 'exclude')).toEqual(
        expect.arrayContaining(
          ['root', 'file', 'database', 'sharedpref', 'external'].map(
            domain => ({domain, path: '.'}),
          ),
        ),
      );
    },
  );

  it('has an adaptive icon with a monochrome layer', () => {
    const icon = parseXml(
      `${MAIN_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`,
    );

    expect(
      [...icon.documentElement.children].map(({tagName}) => tagName),
    ).toEqual(['background', 'foreground', 'monochrome']);
  });
});

describe('the Android sources', () => {
  it.each([
    ['blocks screenshots', 'MainActivity.kt', 'LayoutParams.FLAG_SECURE'],
    ['renders the registered component', 'MainActivity.kt', `= "${appName}"`],
    [
      'builds an HTTP client without a disk cache or redirects',
      'MainApplication.kt',
      'createClientBuilder().followRedirects(false)',
    ],
    [
      'loads the debug entry from Metro',
      'MainApplication.kt',
      'jsMainModulePath = "dev/index"',
    ],
  ])('%s', (description, fileName, expectedCode) => {
    expect(readText(`${KOTLIN_DIRECTORY}/${fileName}`)).toContain(expectedCode);
  });
});

describe('the Gradle build', () => {
  const buildScript = readText('android/app/build.gradle');

  it('uses the debug key for the debug build type only', () => {
    const assignments = [
      ...buildScript.matchAll(
        /(\w+) \{\s+signingConfig signingConfigs\.(\w+)/g,
      ),
    ].map(([, buildType, signingConfig]) => [buildType, signingConfig]);

    expect(assignments).toEqual([
      ['debug', 'debug'],
      ['release', 'release'],
    ]);
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('packages the fonts under assets/fonts', () => {
    const [, assetDirectory] = /assets\.srcDir "(.+)"/.exec(buildScript);

    expect(path.posix.join('android/app', assetDirectory, 'fonts')).toBe(
      'src/assets/fonts',
    );
  });
});
