/** A core design. Part numbers are unique only within one implementer. */
export interface CorePart {
  implementer: number;
  partNumber: number;
}

interface CpuinfoProcessor {
  index: number;
  /** Null unless every processor in the file lists its own part. */
  part: CorePart | null;
}

export interface Cpuinfo {
  /** Offline cores are not listed. */
  processors: CpuinfoProcessor[];
  /** Every part in the file, whichever processor it belongs to. */
  parts: CorePart[];
  /** The flags that all processors report. */
  features: string[];
  hardware: string | null;
  modelName: string | null;
}

interface CpuinfoField {
  key: string;
  value: string;
}

const DECIMAL_NUMBER = /^\d+$/;
const HEX_NUMBERS = /\b0x[\da-f]{1,8}\b/gi;
const WHITESPACE = /\s+/g;

function parseFields(text: string): CpuinfoField[] {
  return text.split(/[\r\n]+/).flatMap(line => {
    const colonIndex = line.indexOf(':');
    if (colonIndex === -1) return [];
    return {
      key: line.slice(0, colonIndex).trim().replace(WHITESPACE, ' '),
      value: line.slice(colonIndex + 1).trim(),
    };
  });
}

// Some big.LITTLE kernels print two parts on one line: "0xc07 & 0xc0f".
function parseHexNumbers(value: string): number[] {
  return (value.match(HEX_NUMBERS) ?? []).map(Number);
}

function parseProcessors(
  fields: readonly CpuinfoField[],
): Pick<Cpuinfo, 'processors' | 'parts'> {
  const entries: { index: number; parts: CorePart[] }[] = [];
  const parts: CorePart[] = [];
  let implementer: number | undefined;
  for (const { key, value } of fields) {
    if (key === 'processor' && DECIMAL_NUMBER.test(value)) {
      entries.push({ index: Number(value), parts: [] });
    } else if (key === 'CPU implementer') {
      [implementer] = parseHexNumbers(value);
    } else if (key === 'CPU part' && implementer !== undefined) {
      for (const partNumber of parseHexNumbers(value)) {
        const part = { implementer, partNumber };
        parts.push(part);
        entries[entries.length - 1]?.parts.push(part);
      }
    }
  }

  // Old kernels print one part after the last processor. It describes whichever
  // core served the read, so it cannot be assigned to an index.
  const hasOwnParts = entries.every(entry => entry.parts.length === 1);
  const processors = entries.map(entry => ({
    index: entry.index,
    part: hasOwnParts ? (entry.parts[0] ?? null) : null,
  }));
  return { processors, parts };
}

function parseCommonFeatures(fields: readonly CpuinfoField[]): string[] {
  const featureLines = fields
    .filter(({ key }) => key === 'Features' || key === 'flags')
    .map(({ value }) => value);
  const [firstSet = [], ...otherSets] = [...new Set(featureLines)].map(
    line => new Set(line.split(WHITESPACE)),
  );
  return [...firstSet].filter(
    flag => flag !== '' && otherSets.every(flags => flags.has(flag)),
  );
}

/** Parses `/proc/cpuinfo`. Returns null if `text` describes no processor. */
export function parseCpuinfo(text: string): Cpuinfo | null {
  const fields = parseFields(text);
  const { processors, parts } = parseProcessors(fields);
  if (processors.length === 0 && parts.length === 0) return null;
  const findValue = (key: string) =>
    fields.find(field => field.key === key)?.value || null;
  return {
    processors,
    parts,
    features: parseCommonFeatures(fields),
    hardware: findValue('Hardware'),
    modelName: findValue('model name'),
  };
}
