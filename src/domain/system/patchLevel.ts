import dayjs from 'dayjs';

/** Whether `patchLevel` is an existing date in the format YYYY-MM-DD. */
export function isValidPatchLevel(patchLevel: string): boolean {
  // dayjs rolls an impossible date over, which changes its text.
  const date = dayjs(patchLevel);
  return date.isValid() && date.format('YYYY-MM-DD') === patchLevel;
}
