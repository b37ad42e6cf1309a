import { z } from 'zod';
import { getValueOrNull, isKnown } from '../../domain/facts';
import type { FactReader } from '../factReader';
import { completionSchema } from '../schemas/apk/files';
import { activitySchema } from '../schemas/apk/packages';

const activitiesSchema = z.array(activitySchema);

export interface ExportedActivity {
  className: string;
  label: string | null;
}

/** Omits the activities that need a permission which Sonda does not hold. */
export async function listExportedActivities(
  reader: FactReader,
  packageName: string,
): Promise<ExportedActivity[] | null> {
  const activities = await reader.readFact({
    method: 'readActivities',
    args: [packageName],
    schema: activitiesSchema,
  });
  if (!isKnown(activities)) return null;
  return activities.value
    .filter(({ isExported }) => isExported)
    .filter(
      ({ permission, isPermissionHeld }) =>
        permission === null || isPermissionHeld,
    )
    .map(({ className, label }) => ({
      className,
      label: getValueOrNull(label),
    }));
}

export async function launchActivity(
  reader: FactReader,
  packageName: string,
  className: string,
): Promise<boolean> {
  const launch = await reader.runCommand({
    method: 'launchActivity',
    args: [packageName, className],
    schema: completionSchema,
  });
  return isKnown(launch);
}
