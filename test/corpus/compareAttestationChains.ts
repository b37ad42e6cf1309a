import { deepStrictEqual, notStrictEqual } from 'node:assert';
import { readFileSync } from 'node:fs';

function readJsonFile(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const [expectedChains, kotlinLinks, inspections] = process.argv
  .slice(2)
  .map(readJsonFile);
const fileNames = Object.keys(expectedChains);
const actualChains = Object.fromEntries(
  fileNames.map(fileName => [
    fileName,
    {
      chainSigned: kotlinLinks[fileName],
      googleRoot: inspections[fileName]?.googleRoot,
    },
  ]),
);

notStrictEqual(fileNames.length, 0);
deepStrictEqual(actualChains, expectedChains);
console.log(`attestation: links and roots of ${fileNames.length} chains agree`);
