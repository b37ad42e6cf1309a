import type { FactJson } from '../sourceTypes';

export interface RadiosSource {
  readWifi(): FactJson;
}
