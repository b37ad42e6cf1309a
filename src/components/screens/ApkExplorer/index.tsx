import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApkSelection } from '../../../hooks/useApkSelection';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { GlyphButton } from '../../common/GlyphButton';
import { ScreenLayout } from '../../common/ScreenLayout';
import { DirectoryDocuments } from './components/DirectoryDocuments';
import { DocumentList } from './components/DocumentList';
import { ExplorerIntro } from './components/ExplorerIntro';
import { PickerButtons } from './components/PickerButtons';

export default function ApkExplorerScreen(): ReactElement {
  const { t } = useTranslation('apk');
  const navigation = useStackNavigation();
  const { selection, pickFiles, pickDirectory, listDirectory } =
    useApkSelection(({ uri, name }) =>
      navigation.navigate('ApkDetail', { uri, name }),
    );
  const openCustomRun = () => navigation.navigate('CustomRun');
  const pickerButtons = (
    <PickerButtons onPickFiles={pickFiles} onPickDirectory={pickDirectory} />
  );

  if (selection === null) {
    return (
      <ScreenLayout title={t('explorer.title')}>
        <ExplorerIntro
          pickerButtons={pickerButtons}
          onCustomRun={openCustomRun}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('explorer.title')}
      isScrollable={false}
      actions={
        <GlyphButton
          icon="play"
          label={t('run.title')}
          onPress={openCustomRun}
        />
      }
      footer={pickerButtons}
    >
      {'listing' in selection ? (
        <DirectoryDocuments
          key={selection.id}
          listing={selection.listing}
          onRetry={() => listDirectory(selection.treeUri)}
        />
      ) : (
        <DocumentList key={selection.id} documents={selection.documents} />
      )}
    </ScreenLayout>
  );
}
