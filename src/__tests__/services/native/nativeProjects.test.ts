import { LANGUAGES } from '@wortfarbe/dictionary';
import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../../../../package.json';
import { darkColors, lightColors } from '../../../theme/tokens';

const INFO_PLIST_PATH = 'ios/Wortfarbe/Info.plist';
const XCODE_PROJECT_PATH = 'ios/Wortfarbe.xcodeproj/project.pbxproj';
const ANDROID_RESOURCES = 'android/app/src/main/res';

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
    ...readMatches(XCODE_PROJECT_PATH, /MARKETING_VERSION = (.*);/g),
  ]);

  expect([...versions]).toEqual([version]);
});

it('declares the scene delegate that the iOS 27 SDK requires', () => {
  expect(readMatches(INFO_PLIST_PATH, /UISceneDelegateClassName<\/key>\s*<string>(.*)</g)).toEqual([
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  ]);
});

it('compiles every Swift file', () => {
  const [sourcesPhase] = readMatches(XCODE_PROJECT_PATH, /isa = PBXSourcesBuildPhase(.*?)}/gs);
  const swiftFileNames = readdirSync('ios/Wortfarbe').filter((name) => name.endsWith('.swift'));

  expect(findMatches(sourcesPhase!, /(\S+) in Sources/g)).toEqual(swiftFileNames.sort());
});

it('defines every object that the Xcode project refers to, once', () => {
  const usedIds = new Set(readMatches(XCODE_PROJECT_PATH, /\b([0-9A-F]{24})\b/g));

  expect(readMatches(XCODE_PROJECT_PATH, /^\t\t([0-9A-F]{24})\b/gm)).toEqual([...usedIds]);
});

describe('the splash screen', () => {
  const THEMES = [
    { name: 'light', colors: lightColors, valuesDirectory: 'values', logoName: 'logo' },
    { name: 'dark', colors: darkColors, valuesDirectory: 'values-night', logoName: 'logo-dark' },
  ];

  interface AssetVariant {
    appearances?: { value: string }[];
    filename: string;
    color: { components: Record<'red' | 'green' | 'blue', string> };
  }

  /** Returns the variants that an iOS colour set or image set has for `appearance`. */
  function readAssetVariants(assetPath: string, appearance: string): AssetVariant[] {
    const contents = JSON.parse(readFileSync(`ios/Wortfarbe/${assetPath}/Contents.json`, 'utf8'));
    const variants: AssetVariant[] = contents.colors ?? contents.images;
    return variants.filter(
      ({ appearances }) => (appearances?.[0]?.value ?? 'light') === appearance,
    );
  }

  function readAndroidValues(filePath: string): Record<string, string> {
    const text = readFileSync(`${ANDROID_RESOURCES}/${filePath}`, 'utf8');
    const matches = [...text.matchAll(/<(?:color|bool|item) name="(.*)">(.*)</g)];
    return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
  }

  it.each(THEMES)('has the $name tokens on Android', ({ colors, valuesDirectory }) => {
    expect(readAndroidValues(`${valuesDirectory}/colors.xml`)).toMatchObject({
      window_background: colors.background,
      ink: colors.text,
      masculine: colors.genderText.m,
      feminine: colors.genderText.f,
      neuter: colors.genderText.n,
    });
  });

  it('shares its background with the Android window', () => {
    expect(readAndroidValues('values/styles.xml')).toMatchObject({
      bootSplashBackground: '@color/window_background',
      'android:windowBackground': '@color/window_background',
    });
  });

  it('draws the Android logo in colours that have a dark variant', () => {
    expect(
      readMatches(`${ANDROID_RESOURCES}/drawable/bootsplash_logo.xml`, /fillColor="(.*)"/g),
    ).toEqual(['@color/feminine', '@color/masculine', '@color/neuter']);
  });

  it('lets the Android system bars follow the dark mode', () => {
    const themeItems = readAndroidValues('values/styles.xml');

    expect(themeItems.darkContentBarsStyle).toBeUndefined();
    expect(themeItems['android:windowLightStatusBar']).toBe('@bool/is_light_theme');
    expect(readAndroidValues('values/bools.xml')).toEqual({ is_light_theme: 'true' });
    expect(readAndroidValues('values-night/bools.xml')).toEqual({ is_light_theme: 'false' });
  });

  it.each(THEMES)('has the $name background token on iOS', ({ name, colors }) => {
    const [variant] = readAssetVariants('Colors.xcassets/Background.colorset', name);
    const { red, green, blue } = variant!.color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colors.background);
  });

  it.each(THEMES)('has the $name logo at three scales on iOS', ({ name, logoName }) => {
    const imageSet = 'Images.xcassets/SplashLogo.imageset';
    const fileNames = readAssetVariants(imageSet, name).map((variant) => variant.filename);

    expect(fileNames).toEqual([`${logoName}.png`, `${logoName}@2x.png`, `${logoName}@3x.png`]);
    expect(readdirSync(`ios/Wortfarbe/${imageSet}`)).toEqual(expect.arrayContaining(fileNames));
  });

  it.each(THEMES)('has the $name tokens in the source of its logo', ({ colors, logoName }) => {
    expect(readMatches(`assets/brand/${logoName}.svg`, /fill="(.*)"/g)).toEqual(
      Object.values(colors.genderText).sort(),
    );
  });

  it('takes its colour and image from the asset catalogues on iOS', () => {
    const filePath = 'ios/Wortfarbe/BootSplash.storyboard';

    expect(readMatches(filePath, /"backgroundColor" name="(\w+)"/g)).toEqual(['Background']);
    expect(readMatches(filePath, /<imageView .* image="(\w+)"/g)).toEqual(['SplashLogo']);
  });
});
