import type { ReactElement } from 'react';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { ActivityLog } from './ActivityLog';
import { ApkControls } from './ApkControls';
import { AppsControls } from './AppsControls';
import { AttestationControls } from './AttestationControls';
import { AuditControls } from './AuditControls';
import { CaptureControls } from './CaptureControls';
import { HardwareControls } from './HardwareControls';
import { NetworkControls } from './NetworkControls';
import { PermissionControls } from './PermissionControls';
import { PhoneControls } from './PhoneControls';
import { RadiosControls } from './RadiosControls';
import { WatchControls } from './WatchControls';

/** Stands in for Android's settings beside the simulated phone. */
export function Panel({ phone }: { phone: SimulatedPhone }): ReactElement {
  return (
    <>
      <PhoneControls phone={phone} />
      <ActivityLog phone={phone} />
      <CaptureControls phone={phone} />
      <AppsControls phone={phone} />
      <AuditControls phone={phone} />
      <WatchControls phone={phone} />
      <AttestationControls phone={phone} />
      <PermissionControls phone={phone} />
      <RadiosControls phone={phone} />
      <NetworkControls phone={phone} />
      <HardwareControls phone={phone} />
      <ApkControls phone={phone} />
    </>
  );
}
