import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ApkDocument } from '../../../../probe/apk/ApkListing';
import { SearchableList } from '../../../common/SearchableList';
import { SectionLabel } from '../../../common/SectionLabel';
import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  documents: ApkDocument[];
  /** Shown above the rows. */
  children?: ReactNode;
}

function getDocumentName({ name }: ApkDocument): string {
  return name ?? '';
}

export function DocumentList({
  documents,
  children,
}: DocumentListProps): ReactElement {
  const { t } = useTranslation('apk');
  const { formatNumber } = useFormatter();
  const count = documents.length;
  return (
    <SearchableList
      items={documents}
      placeholder={t('explorer.search')}
      getSearchText={getDocumentName}
      getItemKey={({ uri }) => uri}
      renderItem={document => <DocumentRow document={document} />}
      header={
        <>
          {children}
          {count > 0 && (
            <SectionLabel
              label={t('explorer.fileCount', {
                count,
                total: formatNumber(count),
              })}
            />
          )}
        </>
      }
    />
  );
}
