import { LANGUAGES } from '@wortfarbe/dictionary';
import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../../../../package.json';

const INFO_PLIST_PATH = 'ios/Wortfarbe/Info.plist';

function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!).sort();
}

function readMatches(filePath: string, pattern: RegExp): string[] {
  return findMatches(readFileSync(filePath, 'utf8'), pattern);
}

it('declares every interface language on Android', () => {
  const filePath = 'android/app/src/main/res/xml/locale_config.xml';

  expect(readMatches(filePath, /android:name="(\w+)/g)).toEqual([...LANGUAGES].sort());
});

it('declares every interface language on iOS', () => {
  const [localizations] = readMatches(INFO_PLIST_PATH, /CFBundleLocalizations(.*?)<\/array>/gs);

  expect(findMatches(localizations!, /<string>(\w+)/g)).toEqual([...LANGUAGES].sort());
});

it('registers every font file on iOS', () => {
  const fontFileNames = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));

  expect(readMatches(INFO_PLIST_PATH, /<string>fonts\/(.*)</g)).toEqual(fontFileNames.sort());
});

it('gives both native projects the version in package.json', () => {
  const versions = new Set([
    ...readMatches('android/app/build.gradle', /versionName "(.*)"/g),
    ...readMatches('ios/Wortfarbe.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.*);/g),
  ]);

  expect([...versions]).toEqual([version]);
});
