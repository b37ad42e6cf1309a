import type { FactReader } from '../factReader';
import { completionSchema } from '../schemas/apk/files';
import { FileReadError } from './FileReadError';

let lastHandle = 0;

/** Owns the native handles of one operation. */
export class HandleScope {
  private readonly handles = new Set<number>();
  private isClosed = false;

  constructor(readonly reader: FactReader) {}

  assertOpen(): void {
    if (this.isClosed) throw new FileReadError('cancelled');
  }

  allocateHandle(): number {
    this.assertOpen();
    lastHandle += 1;
    this.handles.add(lastHandle);
    return lastHandle;
  }

  closeHandle(handle: number): void {
    if (!this.handles.delete(handle)) return;
    this.reader.runCommand({
      method: 'closeHandle',
      args: [handle],
      schema: completionSchema,
    });
  }

  close(): void {
    this.isClosed = true;
    this.handles.forEach(handle => this.closeHandle(handle));
  }
}

/** Runs `operation`, and closes its handles when it settles or `signal` aborts. */
export async function runInHandleScope<Result>(
  reader: FactReader,
  operation: (scope: HandleScope) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const scope = new HandleScope(reader);
  const closeScope = () => scope.close();
  if (signal?.aborted) closeScope();
  signal?.addEventListener('abort', closeScope);
  try {
    return await operation(scope);
  } finally {
    signal?.removeEventListener('abort', closeScope);
    closeScope();
  }
}
