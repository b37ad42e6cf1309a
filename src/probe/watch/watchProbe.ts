import type { Fact } from '../../domain/facts';
import type { GrantFacts, SurveyFacts } from '../../domain/watch/appSurvey';
import type { IndicatorParseResult } from '../../domain/watch/indicators/indicatorList';
import type { ProbeContext } from '../ProbeContext';
import {
  type IndicatorAsset,
  indicatorAssetSchema,
} from '../schemas/watch/indicatorAsset';
import { readGrantFacts } from './watchFacts';

export interface WatchProbe {
  getGrantFacts(): Promise<GrantFacts>;
  /** `getGrantFacts` with a fresh read of every app. */
  getSurveyFacts(): Promise<SurveyFacts>;
  /** Reads and parses a picked indicator list. */
  parseIndicatorDocument(uri: string): Promise<IndicatorParseResult>;
  getIndicatorAsset(): Promise<Fact<IndicatorAsset>>;
  parseIndicatorAsset(asset: IndicatorAsset): Promise<IndicatorParseResult>;
}

export function createWatchProbe({
  reader,
  packageReader,
}: ProbeContext): WatchProbe {
  return {
    getGrantFacts: () => readGrantFacts(reader),
    async getSurveyFacts() {
      const [grantFacts, appList] = await Promise.all([
        readGrantFacts(reader),
        packageReader.readAppList(),
      ]);
      return { ...grantFacts, appList };
    },
    async parseIndicatorDocument(uri) {
      const { parseIndicatorDocument } = await import('./indicatorFiles');
      return parseIndicatorDocument(reader, uri);
    },
    getIndicatorAsset: () =>
      reader.readFact({
        method: 'readIndicatorAsset',
        schema: indicatorAssetSchema,
      }),
    async parseIndicatorAsset(asset) {
      const { parseIndicatorAsset } = await import('./indicatorFiles');
      return parseIndicatorAsset(asset);
    },
  };
}
