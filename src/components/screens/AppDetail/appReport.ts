import type { TFunction } from 'i18next';
import { getValueOrNull } from '../../../domain/facts';
import type { FoundApp } from '../../../probe/apps/appLookup';
import type { SharedText } from '../../../services/types';
import { formatPermissionLines } from '../../common/PermissionGroups/permissionText';
import { createDetailSections, type DetailContext } from './appDetailModel';

export function createAppReport(
  foundApp: FoundApp,
  context: DetailContext,
  translatePermissions: TFunction<'permissions'>,
  accessLines: readonly string[],
): SharedText {
  const { label, packageName } = foundApp.app;
  const title = context.t('detail.reportTitle');
  const notAvailable = context.translateCommon('notAvailable');

  const sectionBlocks = Object.values(
    createDetailSections(foundApp, context),
  ).map(section => [
    section.title,
    ...section.rows.flatMap(row => {
      const line = `${row.label}: ${row.value ?? notAvailable}`;
      return row.note === undefined ? [line] : [line, row.note];
    }),
  ]);

  const permissions = getValueOrNull(foundApp.app.permissions);
  const permissionLines =
    permissions === null
      ? [notAvailable]
      : formatPermissionLines(permissions, translatePermissions);
  if (permissionLines.length === 0)
    permissionLines.push(translatePermissions('empty'));

  const blocks = [
    [`${title}: ${label} (${packageName})`],
    accessLines,
    ...sectionBlocks,
    [translatePermissions('title'), ...permissionLines],
  ];
  return { title, text: blocks.map(lines => lines.join('\n')).join('\n\n') };
}
