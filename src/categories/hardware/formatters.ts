import type { Os } from '../../domain/hardware/os';
import type { ByteUsage } from '../../domain/hardware/byteUsage';
import type { CategoryHero, Localization } from '../CategoryDefinition';
import { type CategoryRow, createRow } from '../rows';
import { createTextValue, type RowValue } from '../values';

type UnitBase = 1000 | 1024;

/** Joins the known `parts` into one line. Returns null if none is known. */
export function joinKnownParts(...parts: (string | null)[]): string | null {
  return parts.filter(part => part !== null).join(' · ') || null;
}

/** Prefixes `name` with `manufacturer` unless it already contains it. */
export function joinProductName(
  manufacturer: string | null,
  name: string | null,
): string | null {
  if (name === null || manufacturer === null) return name;
  if (name.toLowerCase().includes(manufacturer.toLowerCase())) return name;
  // Several manufacturers report their name in lower case.
  return `${manufacturer.charAt(0).toUpperCase()}${manufacturer.slice(1)} ${name}`;
}

export function formatDeviceName({
  manufacturer,
  marketingName,
  model,
}: Pick<Os, 'manufacturer' | 'marketingName' | 'model'>): string | null {
  return joinProductName(manufacturer, marketingName ?? model);
}

export function createSwitchValue(
  isOn: boolean | null,
  t: Localization['t'],
): RowValue {
  if (isOn === null) return createTextValue(null);
  return createTextValue(t(isOn ? 'hardware:on' : 'hardware:off'));
}

export function formatUsage(
  usage: ByteUsage,
  unitBase: UnitBase,
  { t, formatter }: Localization,
): string {
  return t('hardware:usage.summary', {
    used: formatter.formatBytes(usage.usedB, unitBase),
    total: formatter.formatBytes(usage.totalB, unitBase),
  });
}

export function createUsageHero(
  label: string,
  usage: ByteUsage | null,
  unitBase: UnitBase,
  { t, formatter }: Localization,
): CategoryHero {
  if (usage === null) return { label, headline: null };
  const { usedB, totalB } = usage;
  return {
    label,
    headline: t('hardware:usage.headline', {
      used: formatter.formatBytes(usedB, unitBase),
    }),
    caption: t('hardware:usage.caption', {
      available: formatter.formatBytes(totalB - usedB, unitBase),
      total: formatter.formatBytes(totalB, unitBase),
    }),
    fraction: usedB / totalB,
  };
}

export function createUsageRow(
  label: string,
  usage: ByteUsage | null,
  unitBase: UnitBase,
  { t, formatter }: Localization,
): CategoryRow {
  if (usage === null) return createRow(label, createTextValue(null));
  const text = t('hardware:usage.ratio', {
    used: formatter.formatBytes(usage.usedB, unitBase),
    total: formatter.formatBytes(usage.totalB, unitBase),
  });
  return {
    kind: 'bar',
    label,
    fraction: usage.usedB / usage.totalB,
    value: createTextValue(text),
  };
}
