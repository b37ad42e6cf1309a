import { z } from 'zod';
import { defineFact } from '../defineFact';

/** A `Settings.Secure` value: components separated by colons. Absent if unset. */
const componentListFact = defineFact(z.string());
const packageNamesFact = defineFact(z.array(z.string()));
/** Absent if no app holds the role. */
const roleHolderFact = defineFact(z.string());

/** The access that Android records per phone rather than per package. */
export const enabledServicesSchema = z.object({
  accessibilitySetting: componentListFact,
  /** The flattened component of each running accessibility service. */
  accessibilityServiceIds: defineFact(z.array(z.string())),
  notificationListenerSetting: componentListFact,
  assistantSetting: componentListFact,
  keyboardPackages: packageNamesFact,
  defaultSmsPackage: roleHolderFact,
  defaultDialerPackage: roleHolderFact,
});

export type EnabledServices = z.infer<typeof enabledServicesSchema>;
