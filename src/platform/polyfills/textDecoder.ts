import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';

const globalScope: Record<string, unknown> = globalThis;

// asn1js constructs a TextDecoder while it is imported, and Hermes has none.
globalScope.TextDecoder ??= TextDecoder;
globalScope.TextEncoder ??= TextEncoder;
