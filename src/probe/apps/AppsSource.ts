import type { SourceEvent } from '../sourceTypes';

export interface AppsSource {
  onPackagesChanged: SourceEvent;
}
