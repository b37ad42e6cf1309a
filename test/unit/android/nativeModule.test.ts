import { readFileSync } from 'node:fs';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import { KOTLIN_ROOT, listMatches, readAllText } from '../../support/sourceFiles';

const KOTLIN_TYPES = { string: 'String', number: 'Double', boolean: 'Boolean', 'string[]': 'ReadableArray' };

const specText = readFileSync('src/platform/NativeDeviceProbe.ts', 'utf8');
const moduleText = readFileSync(`${KOTLIN_ROOT}/probe/DeviceProbeModule.kt`, 'utf8');

/** Lists each match of `pattern` as `name(parameter: Type, ...)`. */
function listSignatures(text, pattern, convertType = type => type) {
  const signatures = [...text.matchAll(pattern)].map(([, name, parameterText]) => {
    const parameters = [...parameterText.matchAll(/(\w+): ([\w[\]]+)/g)];
    return `${name}(${parameters.map(([, parameter, type]) => `${parameter}: ${convertType(type)}`)})`;
  });
  return signatures.sort();
}

const KOTLIN_METHOD = /(?<!private )fun (\w+)\(([^)]*)promise: Promise,?\s*\)/g;
const specSignatures = listSignatures(specText, /(\w+)\(([^)]*)\): Promise<string>/g, type => KOTLIN_TYPES[type]);

test('the Kotlin module overrides exactly the methods of the codegen spec', () => {
  expect(listSignatures(moduleText, KOTLIN_METHOD)).toEqual(specSignatures);
});

test('the bridges declare exactly the methods of the codegen spec', () => {
  expect(listSignatures(readAllText(KOTLIN_ROOT, /Bridge\.kt$/), KOTLIN_METHOD)).toEqual(specSignatures);
});

test('the Kotlin module emits exactly the events of the codegen spec', () => {
  expect(listMatches(moduleText, /emitOn(\w+)\(/g)).toEqual(listMatches(specText, /readonly on(\w+):/g));
});

test('the simulated phones implement exactly the fact methods of the codegen spec', () => {
  const simulatedNames = Object.keys(createSimulatedSource(createSimulatedPhone('stock')));
  const specNames = listMatches(specText, /^ {2}(?:readonly )?(\w+)[(:]/gm);
  expect([...simulatedNames, 'shareFile', 'clearCachedFiles'].sort()).toEqual([...specNames, 'readDeviceBasics'].sort());
});

test('the core package imports only the Java and Kotlin libraries', () => {
  const importedNames = listMatches(readAllText(`${KOTLIN_ROOT}/core`, /\.kt$/), /^import (\S+)/gm);
  expect(importedNames.filter(name => !/^(java|kotlin|com\.sonda\.core)\./.test(name))).toEqual([]);
});
