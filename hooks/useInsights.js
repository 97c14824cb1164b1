import { useState } from 'react';
import { FULL_DAY_MS } from '../constants/time';
import { useStoredValue } from '../context/DependenciesContext';
import { filterCravings, summarizeCravings } from '../domain/patterns';
import { findById } from '../domain/records';
import { useCurrentTime } from './useCurrentTime';

// A separate hook, so that the React Compiler memoizes the summary on sinceMs and not on nowMs.
function useCravingSummary(targetId, sinceMs) {
  return summarizeCravings(filterCravings(useStoredValue('cravings'), targetId, sinceMs));
}

/** Holds the Insights filters. A null `targetId` or `periodDays` means "all". */
export function useInsights() {
  const targets = useStoredValue('targets');
  const nowMs = useCurrentTime();
  const [selectedTargetId, setTargetId] = useState(null);
  const [periodDays, setPeriodDays] = useState(null);

  const target = findById(targets, selectedTargetId);
  const targetId = target?.id ?? null;
  const summary = useCravingSummary(
    targetId,
    periodDays === null ? null : nowMs - periodDays * FULL_DAY_MS,
  );
  return { targets, target, targetId, setTargetId, periodDays, setPeriodDays, summary };
}
