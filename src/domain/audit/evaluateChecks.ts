import type { AuditFacts } from './auditFacts';
import { checkAdmins } from './checks/admin';
import { checkBootloader } from './checks/bootloader';
import { checkEncryption } from './checks/encryption';
import { checkHiddenApps } from './checks/hidden';
import { checkManagement } from './checks/mdm';
import { checkOverlays } from './checks/overlay';
import { checkRoot } from './checks/root';
import { checkSelinux } from './checks/selinux';
import { checkUsbDebugging } from './checks/usbDebug';
import type { SecurityCheck } from './securityCheck';

const CHECKS: ((facts: AuditFacts) => SecurityCheck)[] = [
  checkAdmins,
  checkOverlays,
  checkHiddenApps,
  checkBootloader,
  checkManagement,
  checkEncryption,
  checkSelinux,
  checkUsbDebugging,
  checkRoot,
];

export function evaluateChecks(facts: AuditFacts): SecurityCheck[] {
  return CHECKS.map(evaluateCheck => evaluateCheck(facts));
}
