import type { CrashReporter } from '../../src/services/types';

export class ArrayCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];
  private isEnabled = false;

  enable() {
    this.isEnabled = true;
  }

  disable() {
    this.isEnabled = false;
  }

  record(error: unknown) {
    if (this.isEnabled) this.errors.push(error);
  }
}
