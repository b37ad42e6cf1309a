import { z } from 'zod';
import { defineFact } from '../defineFact';

const adminRoleSchema = z.object({
  packageName: z.string().min(1),
  isDeviceOwner: z.boolean(),
  isProfileOwner: z.boolean(),
});

const userProfileSchema = z.object({
  userId: z.int().nonnegative(),
  isCurrentUser: z.boolean(),
  /** Absent below API 35. */
  userType: defineFact(z.string()),
});

export const managementStateSchema = z.object({
  adminRoles: defineFact(z.array(adminRoleSchema)),
  /** Absent below API 30. */
  isOrganizationOwned: defineFact(z.boolean()),
  /** Always includes the profile that Sonda runs in. */
  profiles: defineFact(z.array(userProfileSchema).min(1)),
  /** Class names of the `android` package's activities for `ACTION_SEND`. */
  platformSendActivities: defineFact(z.array(z.string())),
});

export type AdminRole = z.infer<typeof adminRoleSchema>;
export type UserProfile = z.infer<typeof userProfileSchema>;
export type ManagementState = z.infer<typeof managementStateSchema>;
