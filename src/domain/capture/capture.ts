import type { Fact } from '../facts';

export const CAPTURE_FORMAT = 'sonda-capture';
export const CAPTURE_VERSION = 1;

const NON_ASCII_CHARACTER = /[\u007f-\uffff]/g;

/** The filtered raw response of each native method, by method name. */
export type CapturedFacts = Record<string, Fact<unknown>>;

export interface CaptureOptions {
  appVersion: string;
  /** Whether to include the facts that name a package. */
  includesApps: boolean;
}

export interface Capture extends CaptureOptions {
  format: typeof CAPTURE_FORMAT;
  version: typeof CAPTURE_VERSION;
  /** ISO 8601. */
  createdAt: string;
  facts: CapturedFacts;
}

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/**
 * Returns ASCII-only JSON. App labels must stay unsanitized to reproduce, so
 * escaping is what keeps their control characters from acting on a viewer.
 */
export function serializeCapture(capture: Capture): string {
  const json = JSON.stringify(capture, null, 2);
  return `${json.replace(NON_ASCII_CHARACTER, escapeCharacter)}\n`;
}
