export type InvalidApkReason =
  | 'empty'
  | 'notZip'
  | 'truncated'
  | 'damagedZip'
  | 'duplicateEntry'
  | 'noManifest'
  | 'damagedManifest'
  | 'appBundle'
  | 'noBaseApk'
  | 'severalApps'
  | 'sizeLimit'
  | 'countLimit'
  | 'nestingLimit';

/** The bytes were read, and they are not an APK that the reader accepts. */
export class InvalidApkError extends Error {
  constructor(readonly reason: InvalidApkReason) {
    super(`Not a valid APK: ${reason}`);
  }
}

/**
 * The parsers throw a `RangeError` for malformed data, as `DataView` does. Every
 * other error is a limit or an I/O failure, which a parser must not suppress.
 */
export function rethrowNonParseError(error: unknown): void {
  if (!(error instanceof RangeError)) throw error;
}

export async function rejectMalformedApk<Result>(
  pendingResult: Promise<Result>,
  reason: InvalidApkReason,
): Promise<Result> {
  try {
    return await pendingResult;
  } catch (error) {
    rethrowNonParseError(error);
    throw new InvalidApkError(reason);
  }
}
