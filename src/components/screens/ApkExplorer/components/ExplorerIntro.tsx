import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../../common/HeroCard';
import { HeroSummary } from '../../../common/HeroSummary';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { Notice } from '../../../common/Notice';

const FILE_FORMATS = ['APK', 'APKS', 'XAPK', 'APKM'];

interface ExplorerIntroProps {
  pickerButtons: ReactNode;
  onCustomRun(): void;
}

export function ExplorerIntro({
  pickerButtons,
  onCustomRun,
}: ExplorerIntroProps): ReactElement {
  const { t } = useTranslation('apk');
  return (
    <>
      <HeroCard>
        <HeroSummary
          label={t('explorer.introLabel')}
          headline={t('explorer.introHeadline')}
          caption={t('explorer.introCaption')}
          badges={FILE_FORMATS}
        />
      </HeroCard>
      {pickerButtons}
      <Notice message={t('explorer.downloadHint')} />
      <ListCard>
        <ListRow
          icon="play"
          title={t('run.title')}
          description={t('run.description')}
          testID="open-custom-run"
          onPress={onCustomRun}
        />
      </ListCard>
    </>
  );
}
