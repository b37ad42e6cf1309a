import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, parse } from 'node:path';
import { fontFamilies } from '../../../src/theme/tokens';
import { KOTLIN_ROOT, listFiles, listMatches, readAllText } from '../../support/sourceFiles';

const MAIN_ROOT = 'android/app/src/main';
const BOOT_SPLASH_RESOURCES = 'node_modules/react-native-bootsplash/android/src/main/res/values';

const xmlText = readAllText(MAIN_ROOT, /\.xml$/);

/** Lists as `type/name` each resource that exists in the default configuration. */
function listDefinedResources() {
  const valuesText = readAllText(`${MAIN_ROOT}/res/values`, /\.xml$/);
  const values = [...valuesText.matchAll(/<(\w+) name="([\w.]+)"/g)].map(([, type, name]) => `${type}/${name}`);
  const files = listFiles(`${MAIN_ROOT}/res`, /\.\w+$/).map(path => {
    const type = basename(dirname(path)).replace(/-\w+dpi$/, '');
    return `${type}/${parse(path).name}`;
  });
  return [...values, ...files];
}

function expectSubset(names, availableNames) {
  expect(names).not.toHaveLength(0);
  expect(names.filter(name => !availableNames.includes(name))).toEqual([]);
}

test('each resource that an XML file refers to exists', () => {
  expectSubset(listMatches(xmlText, /@(\w+\/[\w.]+)/g), listDefinedResources());
});

test('each resource that Kotlin refers to exists', () => {
  const references = listMatches(readAllText(KOTLIN_ROOT, /\.kt$/), /(?<![\w.])R\.(\w+\.\w+)/g);
  expectSubset(references.map(reference => reference.replace('.', '/')), listDefinedResources());
});

test('react-native-bootsplash defines each attribute of the splash theme', () => {
  const [splashTheme] = listMatches(xmlText, /parent="Theme\.BootSplash">(.*?)<\/style>/gs);
  expectSubset(
    listMatches(splashTheme, /<item name="(\w+)"/g),
    listMatches(readAllText(BOOT_SPLASH_RESOURCES, /\.xml$/), /<attr name="(\w+)"/g),
  );
});

test.each(listMatches(xmlText, /android:name="\.(\w+)"/g))('the manifest class %s exists', className => {
  expect(readFileSync(`${KOTLIN_ROOT}/${className}.kt`, 'utf8')).toContain(`class ${className} `);
});

test('the bundled fonts are exactly the font families of the theme', () => {
  const expectedFileNames = Object.values(fontFamilies)
    .filter(family => family !== fontFamilies.monospace)
    .map(family => `${family}.ttf`);
  const fileNames = readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));
  expect(fileNames.sort()).toEqual(expectedFileNames.sort());
});

test.each(listMatches(readFileSync('android/app/build.gradle', 'utf8'), /file\("([^"]+)"\)/g))(
  'the path %s in build.gradle exists',
  path => {
    expect(existsSync(`android/app/${path}`)).toBe(true);
  },
);
