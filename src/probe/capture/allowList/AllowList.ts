import type { ValueFilter } from '../../../domain/capture/valueFilters';
import type { SourceMethod } from '../../FactSource';

/** The methods that a capture calls, each with the filter for its value. */
export type AllowList = Partial<Record<SourceMethod, ValueFilter>>;
