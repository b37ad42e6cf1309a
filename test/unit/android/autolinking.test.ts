import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { KOTLIN_ROOT, listFiles, listMatches, readAllText } from '../../support/sourceFiles';

const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], { encoding: 'utf8' }),
);
const linkedLibraries = Object.values(config.dependencies).filter(library => library.platforms.android);
const librarySourceRoots = linkedLibraries.map(library => `${library.platforms.android.sourceDir}/src/main`);

function hasAndroidProject(packagePath) {
  return ['build.gradle', 'build.gradle.kts'].some(fileName => existsSync(`${packagePath}/android/${fileName}`));
}

// Autolinking skips a transitive dependency, whose native module is then missing at run time.
test('autolinking finds each installed package that has an Android project', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const expectedPaths = Object.keys(packages).filter(path => path !== '' && hasAndroidProject(path));
  expect(linkedLibraries.map(({ name }) => `node_modules/${name}`).sort()).toEqual(expectedPaths.sort());
});

test('autolinking finds the app', () => {
  expect(config.project.android).toMatchObject({ packageName: 'com.sonda', mainActivity: '.MainActivity' });
});

test('no linked library declares a permission', () => {
  const manifestText = librarySourceRoots.map(root => readAllText(root, /^AndroidManifest\w*\.xml$/)).join('\n');
  expect(manifestText).toContain('<manifest');
  expect(manifestText).not.toContain('<uses-permission');
});

test.each(listMatches(readAllText(KOTLIN_ROOT, /\.kt$/), /^import (com\.(?!sonda\.|facebook\.)\S+)/gm))(
  'a linked library has the imported class %s',
  className => {
    const pathPattern = new RegExp(`${className}\\.(kt|java)$`);
    expect(librarySourceRoots.flatMap(root => listFiles(root, pathPattern))).toHaveLength(1);
  },
);
