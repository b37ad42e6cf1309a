import type { FactReader } from '../factReader';
import { type WifiFacts, wifiFactsSchema } from '../schemas/radios/wifi';

export function readWifiFacts(reader: FactReader): Promise<WifiFacts> {
  return reader.readFields({ method: 'readWifi', schema: wifiFactsSchema });
}
