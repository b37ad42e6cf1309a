import type { TrackerKind } from '../../domain/bluetooth/trackerKinds';
import type { ScreenLoaders } from '../screenLoaders';

export type RadiosStackParams = {
  TagsNearby: undefined;
  TagFinder: { address: string; kind: TrackerKind };
};

export const radiosStackScreens: ScreenLoaders<RadiosStackParams> = {
  TagsNearby: () => import('../../components/screens/TagsNearby'),
  TagFinder: () => import('../../components/screens/TagFinder'),
};
