const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const xcode = require('xcode');
const {name: appName} = require('../../app.json');
const {version} = require('../../package.json');
const {
  listAttributes,
  listFiles,
  parsePlist,
  parseXml,
  readText,
  resolvePath,
} = require('./projectFiles');

const ASSET_CATALOG = 'ios/Dojang/Images.xcassets';

const infoPlist = parsePlist('ios/Dojang/Info.plist');
const appDelegate = readText('ios/Dojang/AppDelegate.swift');
const fontFiles = listFiles('src/assets/fonts');

describe('Info.plist', () => {
  const usageKeys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );
  const readUsageStrings = language =>
    Object.fromEntries(
      readText(`ios/Dojang/${language}.lproj/InfoPlist.strings`)
        .trim()
        .split('\n')
        .map(line => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)),
    );

  it('keeps App Transport Security on', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
    'does not expose its files with %s',
    key => {
      expect(infoPlist).not.toHaveProperty(key);
    },
  );

  it('explains every permission that the app can trigger', () => {
    expect(usageKeys).toEqual(
      expect.arrayContaining([
        'NSCameraUsageDescription',
        'NSFaceIDUsageDescription',
        'NSLocalNetworkUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]),
    );
  });

  it.each(['en', 'ko'])('has every permission string in %s', language => {
    expect(infoPlist.CFBundleLocalizations).toContain(language);
    expect(Object.keys(readUsageStrings(language))).toEqual(usageKeys);
  });

  it('names a scene delegate that exists', () => {
    const [{UISceneDelegateClassName}] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );

    expect(appDelegate).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  it('registers the dojang URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([
      {CFBundleURLSchemes: ['dojang']},
    ]);
  });

  it('supports portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  it("registers the app's fonts and the font that the Ionicons pod copies", () => {
    const fontNames = [
      ...listFiles('node_modules/@react-native-vector-icons/ionicons/fonts'),
      ...fontFiles,
    ]
      .filter(file => /\.[ot]tf$/.test(file))
      .map(file => path.basename(file));

    expect([...infoPlist.UIAppFonts].sort()).toEqual(fontNames.sort());
  });
});

describe('the privacy manifest', () => {
  it('declares no tracking', () => {
    expect(parsePlist('ios/Dojang/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
    });
  });
});

describe('the Xcode project', () => {
  const {objects} = xcode
    .project(resolvePath('ios/Dojang.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;
  const listObjects = section =>
    Object.values(objects[section]).filter(value => value.isa);
  const unquote = (value = '') => value.replace(/^"|"$/g, '');

  const resolveReference = referenceId => {
    const variants = objects.PBXVariantGroup[referenceId]?.children;
    if (variants) {
      return variants.flatMap(({value}) => resolveReference(value));
    }
    const group = listObjects('PBXGroup').find(({children}) =>
      children.some(({value}) => value === referenceId),
    );
    return path.posix.join(
      'ios',
      unquote(group?.path),
      unquote(objects.PBXFileReference[referenceId].path),
    );
  };

  it('builds exactly the files of ios/Dojang and the fonts', () => {
    const expectedFiles = [
      ASSET_CATALOG,
      ...fontFiles,
      ...listFiles('ios/Dojang').filter(
        file => !/Images\.xcassets|\/Info\.plist$/.test(file),
      ),
    ];

    const builtFiles = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase']
      .flatMap(listObjects)
      .flatMap(({files}) => files)
      .flatMap(({value}) =>
        resolveReference(objects.PBXBuildFile[value].fileRef),
      );

    expect(builtFiles.sort()).toEqual(expectedFiles.sort());
  });

  it.each(['Debug', 'Release'])(
    'in %s has the version of package.json, and a team from the environment',
    configurationName => {
      const {buildSettings} = listObjects('XCBuildConfiguration').find(
        configuration =>
          configuration.name === configurationName &&
          configuration.buildSettings.INFOPLIST_FILE,
      );

      expect(unquote(buildSettings.MARKETING_VERSION)).toBe(version);
      expect(unquote(buildSettings.DEVELOPMENT_TEAM)).toBe(
        '$(DOJANG_APPLE_TEAM_ID)',
      );
    },
  );

  it.each([
    ['Debug', 'dev/index.js'],
    ['Release', ''],
  ])('in %s sets ENTRY_FILE to "%s"', (configurationName, expectedFile) => {
    const entryFile = execFileSync(
      'sh',
      ['-c', '. ./.xcode.env && printf %s "$ENTRY_FILE"'],
      {
        cwd: resolvePath('ios'),
        encoding: 'utf8',
        env: {PATH: process.env.PATH, CONFIGURATION: configurationName},
      },
    );

    expect(entryFile).toBe(expectedFile);
  });
});

describe('AppDelegate.swift', () => {
  it.each([
    ['renders the registered component', `withModuleName: "${appName}"`],
    ['keeps responses off the disk', 'configuration.urlCache = nil'],
    ['covers the app switcher', 'func sceneWillResignActive'],
    ['forwards links', 'RCTLinkingManager.application'],
    ['loads the debug entry from Metro', 'forBundleRoot: "dev/index"'],
  ])('%s', (description, expectedCode) => {
    expect(appDelegate).toContain(expectedCode);
  });
});

describe('the asset catalog', () => {
  const readImage = setName => {
    const directory = `${ASSET_CATALOG}/${setName}`;
    const {images} = JSON.parse(readText(`${directory}/Contents.json`));
    return fs.readFileSync(resolvePath(`${directory}/${images[0].filename}`));
  };

  it('has a 1024-pixel icon without transparency, as the App Store requires', () => {
    const PNG_COLOR_TYPE_RGB = 2;

    const png = readImage('AppIcon.appiconset');

    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB});
  });

  it("has the launch screen's image", () => {
    const [{image}] = listAttributes(
      parseXml('ios/Dojang/LaunchScreen.storyboard'),
      'imageView',
    );

    expect(readImage(`${image}.imageset`).toString()).toContain('<svg');
  });
});
