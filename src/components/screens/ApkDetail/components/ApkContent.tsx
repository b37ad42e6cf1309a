import { type ReactElement, useMemo } from 'react';
import { listPermissionNames } from '../../../../domain/apk/manifest/packageInfo';
import type { ApkFile } from '../../../../domain/apk/readApkFile';
import { createDeclaredPermissions } from '../../../../domain/apps/permissions';
import { useApkVerification } from '../../../../hooks/useApkFile';
import { useInstallTarget } from '../../../../hooks/useInstallTarget';
import { useLocalization } from '../../../../hooks/useLocalization';
import { ListCard } from '../../../common/ListCard';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { Notice } from '../../../common/Notice';
import { PermissionGroups } from '../../../common/PermissionGroups';
import { Section } from '../../../common/Section';
import { ValueRow } from '../../../common/ValueRow';
import { createDetailRows } from '../apkRows';
import { useApkIndicatorResult } from '../useApkIndicatorResult';
import { BundleSection } from './BundleSection';
import { ComponentsSection } from './ComponentsSection';
import { IdentityCard } from './IdentityCard';
import { ImpactSummary } from './ImpactSummary';
import { IndicatorMatchNotice } from './IndicatorMatchNotice';
import { InstallButton } from './InstallButton';
import { NoIndicatorMatchCard } from './NoIndicatorMatchCard';
import { RolesSection } from './RolesSection';
import { SignatureSection } from './SignatureSection';

const IMPACT_SKELETON_HEIGHTS = [120];

interface ApkContentProps {
  uri: string;
  fileName: string | null;
  file: ApkFile;
}

export function ApkContent({
  uri,
  fileName,
  file,
}: ApkContentProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { apk, bundle } = file;
  const indicatorResult = useApkIndicatorResult(file);
  const verification = useApkVerification(uri, file);
  const target = useInstallTarget(apk.packageName);
  const permissions = useMemo(
    () => createDeclaredPermissions(listPermissionNames(apk, null)),
    [apk],
  );

  return (
    <>
      <IdentityCard apk={apk} />
      {indicatorResult?.match && (
        <IndicatorMatchNotice match={indicatorResult.match} />
      )}
      {target === undefined ? (
        <LoadingBlocks heights={IMPACT_SKELETON_HEIGHTS} />
      ) : (
        <ImpactSummary
          file={file}
          target={target}
          verification={verification}
        />
      )}
      {bundle === null ? (
        <InstallButton
          uri={uri}
          file={file}
          needsConsent={target?.canRequestInstalls === false}
        />
      ) : (
        <Notice icon="boxes-stacked" message={t('apk:bundle.notice')} />
      )}
      <SignatureSection signing={apk.signing} verification={verification} />
      {indicatorResult?.match === null && (
        <NoIndicatorMatchCard
          hasList={indicatorResult.hasList}
          hasSigners={apk.signing.signers.length > 0}
        />
      )}
      <RolesSection components={apk.components} />
      <PermissionGroups permissions={permissions} />
      <ComponentsSection components={apk.components} />
      <Section label={t('apk:fields.title')}>
        <ListCard testID="apk-fields">
          {createDetailRows(file, fileName, localization).map(row => (
            <ValueRow key={row.label} {...row} />
          ))}
        </ListCard>
      </Section>
      {bundle !== null && <BundleSection bundle={bundle} />}
    </>
  );
}
