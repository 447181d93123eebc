import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { THEMES } from '@/config/theme';
import { FONTS } from '@/config/typography';
import { name as componentName } from '../app.json';
import { dependencies, version } from '../package.json';

const ANDROID_MAIN = 'android/app/src/main';
const IOS_APP = 'ios/Orderfolio';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map((name) => path.join(directory, name))
    .filter((filePath) => pattern.test(filePath));
}

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function parseXml(filePath) {
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(readText(filePath));
}

describe('Android', () => {
  const { manifest } = parseXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
  const permissions = manifest['uses-permission'];
  const xmlPaths = listFiles(ANDROID_MAIN, /\.xml$/);

  test('every XML file is well formed', () => {
    expect(xmlPaths.filter((xmlPath) => XMLValidator.validate(readText(xmlPath)) !== true)).toEqual([]);
  });

  test('requests only the permissions that the app uses', () => {
    const requestedNames = permissions
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));
    expect(requestedNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test("requests or removes each permission in a library's source manifest", () => {
    const libraryPermissionNames = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => existsSync(manifestPath))
      .flatMap((manifestPath) => parseXml(manifestPath).manifest['uses-permission'] ?? [])
      .map((permission) => permission['android:name']);
    const declaredNames = permissions.map((permission) => permission['android:name']);
    expect(declaredNames).toEqual(expect.arrayContaining(libraryPermissionNames));
  });

  test('turns off system backups', () => {
    expect(manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the documents directory from %s', (section) => {
    const rules = parseXml(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`)['data-extraction-rules'];
    expect(rules[section].exclude).toContainEqual({ domain: 'file', path: '.' });
  });

  test('every referenced resource exists', () => {
    const xmlText = xmlPaths.map(readText).join('');
    const definedNames = [
      ...listFiles(`${ANDROID_MAIN}/res`, /\.\w+$/).map((filePath) => path.parse(filePath).name),
      ...findMatches(xmlText, /<(?:color|string|style) name="(\w+)"/g),
    ];
    // AppCompat defines the resources whose names start with abc_.
    const referencedNames = findMatches(xmlText, /@(?:color|drawable|mipmap|string|style|xml)\/(?!abc_)(\w+)/g);
    expect(definedNames).toEqual(expect.arrayContaining(referencedNames));
  });

  test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])('has every icon at density %s', (density) => {
    const iconPaths = listFiles(`${ANDROID_MAIN}/res`, new RegExp(`-${density}.*\\.png$`));
    expect(iconPaths.map((iconPath) => path.parse(iconPath).name).sort()).toEqual([
      'ic_launcher',
      'ic_launcher_foreground',
      'ic_launcher_round',
      'ic_notification',
      'launch_icon',
    ]);
  });

  test.each([
    ['values', THEMES.light],
    ['values-night', THEMES.dark],
  ])("the colours in %s equal the theme's", (directory, { tokens }) => {
    const { color: colors } = parseXml(`${ANDROID_MAIN}/res/${directory}/colors.xml`).resources;
    expect(Object.fromEntries(colors.map((color) => [color.name, color['#text']]))).toMatchObject({
      background: tokens.background,
      primary: tokens.primary,
    });
  });

  test('no build type names the debug signing key', () => {
    const gradleScript = readText('android/app/build.gradle');
    expect(findMatches(gradleScript, /signingConfig signingConfigs\.(\w+)/g)).toEqual(['release']);
  });
});

describe('iOS', () => {
  const info = plist.parse(readText(`${IOS_APP}/Info.plist`));
  const project = readText('ios/Orderfolio.xcodeproj/project.pbxproj');
  const resourceNames = findMatches(project, /\/\* (\S+) in Resources \*\/,/g);
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  const fontFileNames = Object.values(FONTS).map((font) => `${font}.ttf`);

  test('describes only the permissions that the app uses', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['en', 'it'])('has every permission text in language %s', (language) => {
    const strings = readText(`${IOS_APP}/${language}.lproj/InfoPlist.strings`);
    expect(findMatches(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual(usageKeys);
  });

  test('compiles a handler for each permission that permissionManager requests', () => {
    expect(readText('ios/Podfile')).toContain("(['Camera', 'LocationWhenInUse', 'Microphone', 'Notifications'])");
  });

  test('registers the text fonts and the icon font', () => {
    expect(info.UIAppFonts.sort()).toEqual([...fontFileNames, 'MaterialDesignIcons.ttf'].sort());
  });

  test('bundles the fonts, the towns, the permission texts and the privacy manifest', () => {
    expect(resourceNames).toEqual(
      expect.arrayContaining([...fontFileNames, 'towns', 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])
    );
  });

  test('every object id in the project is defined', () => {
    const definedIds = findMatches(project, /^\t\t([\dA-F]{24})\b/gm);
    expect(new Set(findMatches(project, /\b([\dA-F]{24})\b/g))).toEqual(new Set(definedIds));
  });

  test('every source file of the project exists', () => {
    const missingPaths = findMatches(project, /PBXFileReference;.* path = "?([^";]+)"?; sourceTree = "<group>"/g)
      .filter((filePath) => !/^Target Support Files|\/generated\//.test(filePath))
      .filter((filePath) => !existsSync(path.join('ios', filePath)));
    expect(missingPaths).toEqual([]);
  });

  test('every image of the asset catalog exists', () => {
    const imagePaths = listFiles(`${IOS_APP}/Images.xcassets`, /(appicon|image)set.Contents\.json$/).flatMap(
      (indexPath) => JSON.parse(readText(indexPath)).images.map(({ filename }) => path.join(indexPath, '..', filename))
    );
    expect(imagePaths.sort()).toEqual(listFiles(`${IOS_APP}/Images.xcassets`, /\.png$/).sort());
  });

  test('the app icon has no alpha channel', () => {
    const icon = readFileSync(`${IOS_APP}/Images.xcassets/AppIcon.appiconset/AppIcon.png`);
    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });

  test.each([
    ['IPHONEOS_DEPLOYMENT_TARGET', '15.5'],
    ['MARKETING_VERSION', version],
    ['PRODUCT_BUNDLE_IDENTIFIER', 'com.orderfolio.app'],
  ])('%s is %s in every configuration', (setting, expectedValue) => {
    expect(new Set(findMatches(project, new RegExp(`${setting} = (.+);`, 'g')))).toEqual(new Set([expectedValue]));
  });

  test('reads the Maps key from a build setting', () => {
    expect(info.GoogleMapsAPIKey).toBe('$(ORDERFOLIO_IOS_MAPS_KEY)');
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(plist.parse(readText(`${IOS_APP}/PrivacyInfo.xcprivacy`))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

test.each([`${ANDROID_MAIN}/java/com/orderfolio/app/MainActivity.kt`, `${IOS_APP}/AppDelegate.swift`])(
  '%s starts the registered component with hasMapsKey',
  (sourcePath) => {
    const stringLiterals = findMatches(readText(sourcePath), /"(\w+)"/g);
    expect(stringLiterals).toEqual(expect.arrayContaining([componentName, 'hasMapsKey']));
  }
);

test.each(readdirSync('patches'))('%s is for the installed version', (patchName) => {
  const nameParts = path.basename(patchName, '.patch').split('+');
  expect(dependencies[nameParts.slice(0, -1).join('/')]).toBe(nameParts.at(-1));
});
