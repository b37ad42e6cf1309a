import type { UserCertificate } from '../../../probe/schemas/watch/protectionSettings';
import { createListEvidence } from '../../audit/checkBuilders';
import { type Fact, getValueOrNull, isKnown } from '../../facts';
import type { Finding, FindingVerdict } from './finding';

// RFC 2253 escapes a comma inside a value with a backslash.
const COMMON_NAME = /(?:^|[^\\],)CN=((?:\\.|[^,\\])+)/;

function getCertificateName({ alias, subject }: UserCertificate): string {
  const distinguishedName = getValueOrNull(subject) || alias;
  const commonName = COMMON_NAME.exec(distinguishedName)?.[1];
  return commonName?.replace(/\\(.)/g, '$1') ?? distinguishedName;
}

function decideVerdict(certificates: Fact<UserCertificate[]>): FindingVerdict {
  if (!isKnown(certificates)) {
    return { status: 'unknown', detail: certificates.missing };
  }
  const items = certificates.value.map(getCertificateName);
  return items.length === 0
    ? { status: 'pass', detail: 'noUserCertificates' }
    : {
        status: 'warn',
        detail: 'userCertificates',
        count: items.length,
        items,
      };
}

export function checkUserCertificates(
  certificates: Fact<UserCertificate[]>,
): Finding {
  return {
    id: 'userCertificates',
    ...decideVerdict(certificates),
    evidence: createListEvidence(
      'AndroidCAStore',
      certificates,
      ({ alias, subject }) => `${alias} ${getValueOrNull(subject) ?? '?'}`,
    ),
  };
}
