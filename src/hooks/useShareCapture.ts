import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { finalize, map, type Subscription } from 'rxjs';
import { type Capture, serializeCapture } from '../domain/capture/capture';
import { useServices } from '../services/ServicesContext';
import type { SharedFile } from '../services/types';
import { useIsScreenActive } from './useIsScreenActive';
import { useSnackbar } from './useSnackbar';
import { useSystemActions } from './useSystemActions';

interface ShareCapture {
  isPreparing: boolean;
  shareCapture(includesApps: boolean): void;
}

function createCaptureFile(capture: Capture): SharedFile {
  // A local time in the name would reveal the time zone, which the file omits.
  const utcTimestamp = capture.createdAt.replace(/:|\.\d+/g, '');
  return {
    fileName: `sonda-capture-${utcTimestamp}.json`,
    mimeType: 'application/json',
    text: serializeCapture(capture),
  };
}

/** Leaving the screen cancels the capture, so that no share sheet opens elsewhere. */
export function useShareCapture(): ShareCapture {
  const { t } = useTranslation();
  const { probe, appVersion } = useServices();
  const { shareFile } = useSystemActions();
  const showSnackbar = useSnackbar();
  const isScreenActive = useIsScreenActive();
  const subscriptionRef = useRef<Subscription | null>(null);
  const [isPreparing, setIsPreparing] = useState(false);

  useEffect(() => {
    if (!isScreenActive) return;
    return () => subscriptionRef.current?.unsubscribe();
  }, [isScreenActive]);

  function shareCapture(includesApps: boolean): void {
    subscriptionRef.current?.unsubscribe();
    setIsPreparing(true);
    subscriptionRef.current = probe
      .capturePhone({ appVersion, includesApps })
      .pipe(
        map(createCaptureFile),
        finalize(() => setIsPreparing(false)),
      )
      .subscribe({
        next: shareFile,
        error: () => showSnackbar({ text: t('shareFailed') }),
      });
  }

  return { isPreparing, shareCapture };
}
