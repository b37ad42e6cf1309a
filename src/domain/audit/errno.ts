export const NO_ERROR = 0;
export const ENOENT = 2;
export const EACCES = 13;

const NAME_BY_ERRNO: Partial<Record<number, string>> = {
  [NO_ERROR]: 'OK',
  [ENOENT]: 'ENOENT',
  [EACCES]: 'EACCES',
};

export function formatErrno(errno: number): string {
  return NAME_BY_ERRNO[errno] ?? `errno ${errno}`;
}
