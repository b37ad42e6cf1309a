import { appendFile, mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';

const CRASH_LOG_PATH = 'out/crash.log';

function addCrashLogRoute({
  middlewares,
}: {
  middlewares: Connect.Server;
}): void {
  middlewares.use('/crash-log', async (request, response, next) => {
    // PUT needs a CORS preflight, so another site cannot append to the log.
    if (request.method !== 'PUT') return next();
    try {
      await mkdir(dirname(CRASH_LOG_PATH), { recursive: true });
      await appendFile(CRASH_LOG_PATH, `${await text(request)}\n`);
    } catch {
      // A CrashReporter drops an error that it cannot write.
    }
    response.writeHead(204).end();
  });
}

/** Appends the entries of the preview's `CrashReporter` to `CRASH_LOG_PATH`. */
export const crashLogPlugin: Plugin = {
  name: 'crash-log',
  configureServer: addCrashLogRoute,
  configurePreviewServer: addCrashLogRoute,
};
