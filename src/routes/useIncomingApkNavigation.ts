import { useEffect } from 'react';
import { concatMap, filter, merge } from 'rxjs';
import { useServices } from '../services/ServicesContext';
import { useStackNavigation } from './navigationHooks';

/** Shows each file that another app opens with Sonda or shares to it. */
export function useIncomingApkNavigation(): void {
  const { probe, isForeground$ } = useServices();
  const navigation = useStackNavigation();

  useEffect(() => {
    // The intent that creates the activity sends no event, and is readable on resume.
    const subscription = merge(
      isForeground$.pipe(filter(Boolean)),
      probe.observeIncomingIntents(),
    )
      .pipe(
        concatMap(() => probe.takeIncomingFile()),
        filter(Boolean),
      )
      .subscribe(file => navigation.push('ApkDetail', file));
    return () => subscription.unsubscribe();
  }, [probe, isForeground$, navigation]);
}
