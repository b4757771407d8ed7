import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';

const FONT_DIRECTORY = 'src/assets/fonts';
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

function resolvePath(...segments) {
  return path.join(import.meta.dirname, '../..', ...segments);
}

function readText(...segments) {
  return readFileSync(resolvePath(...segments), 'utf8');
}

function readXml(...segments) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readText(...segments));
}

function listFiles(directory, pattern) {
  return readdirSync(resolvePath(directory), { recursive: true }).filter(
    fileName => pattern.test(fileName),
  );
}

describe('the Android project', () => {
  const MAIN_DIRECTORY = 'android/app/src/main';
  const { manifest } = readXml(MAIN_DIRECTORY, 'AndroidManifest.xml');
  const xmlFileNames = listFiles(MAIN_DIRECTORY, /\.xml$/);
  const resourceIds = listFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/).map(
    toResourceId,
  );

  // 'drawable-hdpi/logo.png' is '@drawable/logo'.
  function toResourceId(fileName) {
    const { dir, name } = path.parse(fileName);
    return `@${dir.split('-')[0]}/${name}`;
  }

  it('has only well-formed XML files', () => {
    const malformedFileNames = xmlFileNames.filter(
      fileName =>
        XMLValidator.validate(readText(MAIN_DIRECTORY, fileName)) !== true,
    );

    assert.deepEqual(malformedFileNames, []);
  });

  it('has every image that its XML files refer to', () => {
    // Names that start with abc_ belong to AppCompat.
    const referencePattern = /@(drawable|mipmap)\/(?!abc_)\w+/g;
    const xml = xmlFileNames
      .map(fileName => readText(MAIN_DIRECTORY, fileName))
      .join('');

    const missingIds = xml
      .match(referencePattern)
      .filter(id => !resourceIds.includes(id));

    assert.deepEqual(missingIds, []);
  });

  it('has the icon that notifications name', () => {
    const [, iconName] = readText('src/platform/notifications.js').match(
      /smallIcon: '(\w+)'/,
    );

    assert.ok(resourceIds.includes(`@drawable/${iconName}`));
  });

  it('opens arnika:// links from a browser', () => {
    const filter = manifest.application.activity['intent-filter'].find(
      ({ data }) => data?.scheme === 'arnika',
    );

    assert.deepEqual(filter.category, [
      { name: 'android.intent.category.DEFAULT' },
      { name: 'android.intent.category.BROWSABLE' },
    ]);
  });

  it('disables backups', () => {
    assert.equal(manifest.application.allowBackup, 'false');
  });

  it('excludes the database with the session token from device transfers', () => {
    const rulesPath = manifest.application.dataExtractionRules.replace(
      '@',
      'res/',
    );

    const rules = readXml(MAIN_DIRECTORY, `${rulesPath}.xml`)[
      'data-extraction-rules'
    ];

    assert.ok(
      rules['device-transfer'].exclude.some(
        ({ domain }) => domain === 'database',
      ),
    );
  });

  it('omits the camera permission, which takePhoto would have to request', () => {
    const permissions = manifest['uses-permission'].map(({ name }) => name);

    assert.ok(!permissions.includes('android.permission.CAMERA'));
  });

  it('does not sign a release with the debug key', () => {
    const [, releaseBlock] = readText('android/app/build.gradle').match(
      /buildTypes \{.*?release \{(.*?)\}/s,
    );

    assert.doesNotMatch(releaseBlock, /debug/);
  });
});

describe('the iOS project', () => {
  const ICON_DIRECTORY = 'ios/Arnika/Images.xcassets/AppIcon.appiconset';
  const infoPlist = plist.parse(readText('ios/Arnika/Info.plist'));
  const icons = JSON.parse(readText(ICON_DIRECTORY, 'Contents.json')).images;

  function readIconMetadata() {
    return Promise.all(
      icons.map(({ filename }) =>
        sharp(resolvePath(ICON_DIRECTORY, filename)).metadata(),
      ),
    );
  }

  it('registers the text fonts and the icon font', () => {
    const expectedFonts = [
      ...listFiles(FONT_DIRECTORY, /\.ttf$/),
      ...listFiles(ICON_FONT_DIRECTORY, /\.ttf$/),
    ];

    assert.deepEqual(new Set(infoPlist.UIAppFonts), new Set(expectedFonts));
  });

  it('copies the fonts, translations and privacy manifest into the app', () => {
    const [resourcesPhase] = readText(
      'ios/Arnika.xcodeproj/project.pbxproj',
    ).match(/isa = PBXResourcesBuildPhase;.*?\};/s);
    const expectedFileNames = [
      ...listFiles(FONT_DIRECTORY, /\.ttf$/),
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ];

    const missingFileNames = expectedFileNames.filter(
      fileName => !resourcesPhase.includes(fileName),
    );

    assert.deepEqual(missingFileNames, []);
  });

  for (const language of ['en', 'de']) {
    it(`has every permission text in ${language}`, () => {
      const expectedKeys = Object.keys(infoPlist).filter(key =>
        key.endsWith('UsageDescription'),
      );

      const strings = readText(
        `ios/Arnika/${language}.lproj/InfoPlist.strings`,
      );

      const keys = [...strings.matchAll(/^"(\w+)" = ".+";$/gm)].map(
        ([, key]) => key,
      );
      assert.deepEqual(keys, expectedKeys);
    });
  }

  it('opens arnika:// links', () => {
    assert.deepEqual(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes, [
      'arnika',
    ]);
  });

  it('excludes the storage with the session token from backups', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  });

  it('declares no tracking in its privacy manifest', () => {
    const privacyManifest = plist.parse(
      readText('ios/Arnika/PrivacyInfo.xcprivacy'),
    );

    assert.equal(privacyManifest.NSPrivacyTracking, false);
  });

  it('has an app icon in every iPhone size', async () => {
    const metadata = await readIconMetadata();

    assert.deepEqual(
      metadata.map(({ width }) => width),
      [40, 60, 58, 87, 80, 120, 120, 180, 1024],
    );
  });

  it('has no app icon with an alpha channel', async () => {
    const metadata = await readIconMetadata();

    assert.ok(metadata.every(({ hasAlpha }) => !hasAlpha));
  });
});
