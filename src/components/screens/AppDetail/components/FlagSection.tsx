import type { ReactElement } from 'react';
import { useAppAccess } from '../../../../hooks/useAppAccess';
import { FlaggedApps } from '../../../common/FlaggedApps';

/** Says why the app is worth a look. Renders nothing for any other app. */
export function FlagSection({
  packageName,
}: {
  packageName: string;
}): ReactElement | null {
  const access = useAppAccess(packageName).data;
  const flag = access?.status === 'found' ? access.surveyedApp.flag : null;
  return flag && <FlaggedApps apps={[flag]} />;
}
