import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import {
  type ActiveIndicators,
  loadIndicators,
} from '../store/indicatorRecords';
import { useProbeQuery } from './useProbeQuery';

export const INDICATORS_QUERY_KEY = ['indicators'];

export function useIndicators(): UseQueryResult<ActiveIndicators> {
  const { storage } = useServices();
  return useProbeQuery({
    queryKey: INDICATORS_QUERY_KEY,
    readData: probe => loadIndicators({ probe, storage }),
  });
}
