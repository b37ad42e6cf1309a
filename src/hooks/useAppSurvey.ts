import { useMemo } from 'react';
import { type AppSurvey, createAppSurvey } from '../domain/watch/appSurvey';
import { useIndicators } from './useIndicators';
import { useProbeQuery } from './useProbeQuery';

interface AppSurveyState {
  /** `null` until the first read ends. */
  survey: AppSurvey | null;
  /** While `true`, `survey` is that of the previous read. */
  isRefreshing: boolean;
  refreshSurvey(): void;
}

/** Reads every app's grants each time the screen becomes active. */
export function useAppSurvey(): AppSurveyState {
  const indicatorIndex = useIndicators().data?.index;
  const { data, isFetching, refetch } = useProbeQuery({
    queryKey: ['surveyFacts'],
    readData: probe => probe.getSurveyFacts(),
    // A reopened screen must not show the result of an earlier visit as current.
    gcTime: 0,
  });
  const survey = useMemo(
    () =>
      data && indicatorIndex ? createAppSurvey(data, indicatorIndex) : null,
    [data, indicatorIndex],
  );
  return { survey, isRefreshing: isFetching, refreshSurvey: () => refetch() };
}
