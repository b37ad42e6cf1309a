import { createDeviceProbe } from '../../../src/probe/DeviceProbe';
import {
  createCaptureSource,
  readCaptureFile,
} from '../../phones/capture/captureSource';

interface Verdict {
  id: string;
  status: string;
  detail: string;
}

function formatVerdicts(verdicts: Verdict[]): Record<string, string> {
  return Object.fromEntries(
    verdicts.map(({ id, status, detail }) => [id, `${status}: ${detail}`]),
  );
}

/** Replays the capture through the real probe. An unread figure is `null`. */
export async function inspectFile(filePath: string): Promise<object> {
  const capture = readCaptureFile(filePath);
  const probe = createDeviceProbe(createCaptureSource(capture));
  const [audit, os, cpuActivity, memory, storage, battery, sensors, appCounts] =
    await Promise.all([
      probe.runAudit(),
      probe.getOs(),
      probe.getCpuActivity(),
      probe.getMemoryUsage(),
      probe.getInternalStorageUsage(),
      probe.getBattery(),
      probe.getSensors(),
      probe.getAppCounts(),
    ]);
  return {
    createdAt: new Date(capture.createdAt).toISOString(),
    appVersion: capture.appVersion,
    model: os.model,
    release: os.release,
    sdk: os.sdk,
    securityPatch: os.securityPatch,
    score: audit.summary.score,
    checks: formatVerdicts(audit.details.checks),
    findings: formatVerdicts(audit.details.findings),
    coreCount: cpuActivity.cores.length || null,
    memory,
    storage,
    battery,
    sensorCount: sensors?.length ?? null,
    appCounts,
  };
}
