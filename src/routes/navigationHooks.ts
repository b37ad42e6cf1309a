import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from './routeTable';

export function useStackNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}

export function useRouteParams<
  Name extends keyof RootStackParams,
>(): RootStackParams[Name] {
  return useRoute().params as RootStackParams[Name];
}
