import { AppState, BackHandler } from 'react-native';
import { distinctUntilChanged, Observable } from 'rxjs';

export const isForeground$: Observable<boolean> = new Observable<boolean>(
  subscriber => {
    subscriber.next(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state =>
      subscriber.next(state !== 'background'),
    );
    return () => subscription.remove();
  },
).pipe(distinctUntilChanged());

export const backPress$: Observable<void> = new Observable(subscriber => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    subscriber.next();
    return true;
  });
  return () => subscription.remove();
});

export const uncaughtError$: Observable<unknown> = new Observable(
  subscriber => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      subscriber.next(error);
      defaultHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
);
