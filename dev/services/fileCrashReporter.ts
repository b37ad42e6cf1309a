import type { CrashReporter } from '../../src/services/types';

/** Writes errors to a local log file through the preview's own server. */
export function createFileCrashReporter(): CrashReporter {
  let isEnabled = false;
  return {
    enable() {
      isEnabled = true;
    },
    disable() {
      isEnabled = false;
    },
    record(error) {
      if (!isEnabled) return;
      const body = JSON.stringify({
        recordedAt: new Date().toISOString(),
        error: error instanceof Error ? error.stack : String(error),
      });
      fetch('/crash-log', { method: 'PUT', body }).catch(() => {
        // A CrashReporter drops an error that it cannot write.
      });
    },
  };
}
