import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LicenseNotice } from '../src/components/screens/About/components/LicenseCard';
import { readBundleSources } from './readBundleSources';

const OUTPUT_PATH = 'src/components/screens/About/licenses.json';
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const NOTICE_FILE_NAME = /^(licen[cs]e|notice)/i;

const FONT_NOTICES: LicenseNotice[] = [
  {
    name: 'Poppins',
    license: 'OFL-1.1',
    text: readFileSync('src/assets/fonts/OFL.txt', 'utf8'),
  },
  {
    name: 'Font Awesome Free',
    license: 'OFL-1.1, CC-BY-4.0',
    text: 'Copyright Fonticons, Inc. The font files are licensed under the SIL Open Font License 1.1, printed under Poppins. The icons are licensed under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/) and are unchanged.',
  },
];

function readPackageNotice(packageDirectory: string): LicenseNotice {
  const { name, license, repository } = JSON.parse(
    readFileSync(join(packageDirectory, 'package.json'), 'utf8'),
  );
  const noticeTexts = readdirSync(packageDirectory)
    .filter(fileName => NOTICE_FILE_NAME.test(fileName))
    .sort()
    .map(fileName => readFileSync(join(packageDirectory, fileName), 'utf8'));
  return {
    name,
    license,
    text:
      noticeTexts.join('\n\n') ||
      `Licence: https://spdx.org/licenses/${license}\n\nCopyright holders: ${repository?.url ?? repository}`,
  };
}

// Notices are hard-wrapped at 80 columns, which is wider than a phone.
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const [sourceMapPath = ''] = process.argv.slice(2);
const packageDirectories = new Set(
  readBundleSources(sourceMapPath).flatMap(
    path => path.match(PACKAGE_DIRECTORY)?.[0] ?? [],
  ),
);
const packageNotices = [...packageDirectories].sort().map(readPackageNotice);
const noticesByName = new Map(
  [...FONT_NOTICES, ...packageNotices].map(notice => [
    notice.name,
    { ...notice, text: unwrapParagraphs(notice.text) },
  ]),
);
writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify([...noticesByName.values()], null, 2)}\n`,
);
