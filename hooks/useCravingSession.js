import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { startCraving } from '../actions/cravings';
import { useDependencies, useStoredValue } from '../context/DependenciesContext';
import { resolveCravingTarget } from '../domain/cravings';
import { useAsyncTask } from './useAsyncTask';

/**
 * Resumes the active craving, or starts one as soon as its target is known. Once that craving has
 * an outcome, `finishedCravingId` names it.
 */
export function useCravingSession(requestedTargetId) {
  const dependencies = useDependencies();
  const activeCraving = useStoredValue('activeCraving');
  const targets = useStoredValue('targets');
  const isFocused = useIsFocused();
  const { runTask, error } = useAsyncTask();

  const [cravingId, setCravingId] = useState(null);
  if (activeCraving && cravingId === null) {
    setCravingId(activeCraving.id);
  }

  function selectTarget(targetId) {
    runTask(() => startCraving(dependencies, targetId));
  }

  const isAwaitingStart = isFocused && cravingId === null;
  const resolvedTargetId = resolveCravingTarget(targets, requestedTargetId)?.id;
  const selectResolvedTarget = useEffectEvent(() => selectTarget(resolvedTargetId));
  useEffect(() => {
    if (isAwaitingStart && resolvedTargetId) {
      selectResolvedTarget();
    }
  }, [isAwaitingStart, resolvedTargetId]);

  return {
    activeCraving,
    finishedCravingId: activeCraving?.id === cravingId ? null : cravingId,
    isStarting: Boolean(resolvedTargetId) && !error,
    startError: error,
    selectTarget,
  };
}
