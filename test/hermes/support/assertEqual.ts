/** Compares by JSON, because the Hermes VM has no assertion library. */
export function assertEqual(actual: unknown, expected: unknown, name: string) {
  const actualJson = JSON.stringify(actual);
  const expectedJson = JSON.stringify(expected);
  if (actualJson !== expectedJson) {
    throw new Error(`${name} is ${actualJson}, expected ${expectedJson}`);
  }
}
