/** Deletes what Node provides and Hermes lacks, so that the polyfills must work. */
export function removeNodeOnlyGlobals() {
  for (const name of ['TextDecoder', 'structuredClone', 'crypto']) {
    Object.defineProperty(globalThis, name, {
      value: undefined,
      writable: true,
      configurable: true,
    });
  }
  for (const name of [
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
  ]) {
    delete Intl[name];
  }
  delete Array.prototype.toSorted;
  // React Native's polyfill has no `reason`, `throwIfAborted`, `timeout` or `any`.
  const { AbortController, AbortSignal } = require('abort-controller');
  Object.assign(globalThis, { AbortController, AbortSignal });
}
