import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApkFile } from '../domain/apk/readApkFile';
import { useServices } from '../services/ServicesContext';
import { useSnackbar } from './useSnackbar';

interface ApkInstall {
  isPreparing: boolean;
  startInstall(): void;
}

/** Passes `uri` to the system installer. Leaving the screen cancels the request. */
export function useApkInstall(uri: string, file: ApkFile): ApkInstall {
  const { t } = useTranslation(['apk', 'common']);
  const { probe } = useServices();
  const showSnackbar = useSnackbar();
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const install = useMutation({
    mutationFn: (signal: AbortSignal) => probe.installApk(uri, file, signal),
  });

  function startInstall(): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    install.mutate(controllerRef.current.signal, {
      onSettled(outcome = 'failed') {
        if (outcome === 'started') return;
        showSnackbar({
          text:
            outcome === 'failed'
              ? t('common:openFailed')
              : t(`install.${outcome}`),
        });
      },
    });
  }

  return { isPreparing: install.isPending, startInstall };
}
