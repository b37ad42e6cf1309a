export type SystemProperties = ReadonlyMap<string, string>;

type PropertyEntry = [key: string, value: string];

// adb on Windows writes CR CR LF, and some values end in a CR of their own.
const LINE_BREAKS = /[\r\n]+/;
const PROPERTY_START = /^\[([^\s[\]]+)\]:\s*\[/;

/**
 * Lists the `[key]: [value]` entries of `text` in order, in linear time. A value
 * continues until a line ends in `]`, and is trimmed. An unterminated value is
 * dropped, and so is any other line, such as a shell prompt.
 */
export function parseGetpropEntries(text: string): PropertyEntry[] {
  const entries: PropertyEntry[] = [];
  let openKey: string | undefined;
  let valueLines: string[] = [];
  for (const rawLine of text.split(LINE_BREAKS)) {
    let line = rawLine.trim();
    const startMatch = PROPERTY_START.exec(line);
    if (startMatch !== null) {
      openKey = startMatch[1];
      valueLines = [];
      line = line.slice(startMatch[0].length);
    }
    if (openKey === undefined) continue;
    valueLines.push(line);
    if (line.endsWith(']')) {
      entries.push([openKey, valueLines.join('\n').slice(0, -1).trim()]);
      openKey = undefined;
    }
  }
  return entries;
}

/** Parses `getprop` output. The result is empty when `text` holds no property. */
export function parseGetprop(text: string): SystemProperties {
  return new Map(parseGetpropEntries(text));
}
