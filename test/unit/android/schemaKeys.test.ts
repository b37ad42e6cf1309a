import { readdirSync } from 'node:fs';
import { z } from 'zod';
import { KOTLIN_ROOT, listFiles, listMatches, readAllText } from '../../support/sourceFiles';

const FACT_ENVELOPE_KEYS = ['value', 'missing', 'detail'];

const topics = readdirSync(`${KOTLIN_ROOT}/probe`, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

function listSchemaKeys(topic) {
  const keys = new Set();
  const schemas = listFiles(`src/probe/schemas/${topic}`, /\.ts$/)
    .flatMap(path => Object.values(require(path)))
    .filter(exported => exported instanceof z.ZodType);
  for (const schema of schemas) {
    z.toJSONSchema(schema, {
      io: 'input',
      unrepresentable: 'any',
      override: ({ jsonSchema }) => Object.keys(jsonSchema.properties ?? {}).forEach(key => keys.add(key)),
    });
  }
  return [...keys].sort();
}

function listKotlinKeys(topic) {
  return listMatches(readAllText(`${KOTLIN_ROOT}/probe/${topic}`, /\.kt$/), /"(\w+)" to\s/g);
}

function removeEnvelopeKeys(keys) {
  return keys.filter(key => !FACT_ENVELOPE_KEYS.includes(key));
}

test.each(topics)('the %s collectors write exactly the keys of their schemas', topic => {
  expect(removeEnvelopeKeys(listKotlinKeys(topic))).toEqual(removeEnvelopeKeys(listSchemaKeys(topic)));
});
