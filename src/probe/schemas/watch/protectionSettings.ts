import { z } from 'zod';
import { defineFact } from '../defineFact';

export const userCertificateSchema = z.object({
  alias: z.string(),
  /** An RFC 2253 distinguished name. */
  subject: defineFact(z.string()),
});

export const defaultProxySchema = z.object({
  host: z.string().nullable(),
  port: z.int(),
  pacUrl: z.string().nullable(),
});

export const protectionSettingsSchema = z.object({
  isDeviceSecure: defineFact(z.boolean()),
  userCertificates: defineFact(z.array(userCertificateSchema)),
  /** Zero or one element, so that "no proxy" differs from an absent fact. */
  defaultProxies: defineFact(z.array(defaultProxySchema)),
  /** For each connected network, whether it has `TRANSPORT_VPN`. */
  vpnTransportFlags: defineFact(z.array(z.boolean())),
});

export type UserCertificate = z.infer<typeof userCertificateSchema>;
export type DefaultProxy = z.infer<typeof defaultProxySchema>;
export type ProtectionSettings = z.infer<typeof protectionSettingsSchema>;
