import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import type { ApkFailure } from '../../../../probe/apk/apkFiles';
import { ListCard } from '../../../common/ListCard';
import { MessageCard } from '../../../common/MessageCard';
import { ValueRow } from '../../../common/ValueRow';

interface FailureCardProps {
  failure: ApkFailure;
  fileName: string | null;
  onRetry(): void;
}

export function FailureCard({
  failure,
  fileName,
  onRetry,
}: FailureCardProps): ReactElement {
  const { t } = useTranslation(['apk', 'common']);
  const isInvalid = failure.status === 'invalid';
  return (
    <>
      <MessageCard
        icon={isInvalid ? 'file-circle-xmark' : 'triangle-exclamation'}
        tone={isInvalid ? 'fail' : 'warn'}
        title={t(`${failure.status}.title`)}
        message={
          isInvalid
            ? t(`invalid.${failure.reason}`)
            : t(`unreadable.${failure.reason}`)
        }
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
      <ListCard>
        <ValueRow
          label={t('fields.fileName')}
          value={fileName && sanitizeText(fileName)}
        />
      </ListCard>
    </>
  );
}
