import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { saveActiveCraving } from '../actions/cravings';
import { useDependencies, useStoredValue } from '../context/DependenciesContext';
import { createActiveCraving, resolveCravingTarget } from '../domain/cravings';
import { useAsyncTask } from './useAsyncTask';

/**
 * Resumes the active craving, or starts one as soon as its target is known. A new craving runs
 * before it is stored, so the timer also works on a full disk. Once the craving has an outcome,
 * `finishedCravingId` names it.
 */
export function useCravingSession(requestedTargetId) {
  const dependencies = useDependencies();
  const storedCraving = useStoredValue('activeCraving');
  const targets = useStoredValue('targets');
  const isFocused = useIsFocused();
  const { runTask, error } = useAsyncTask();
  const [newCraving, setNewCraving] = useState(null);

  const [storedCravingId, setStoredCravingId] = useState(null);
  if (storedCraving && storedCravingId === null) {
    setStoredCravingId(storedCraving.id);
  }

  function saveCraving(craving) {
    runTask(() => {
      setNewCraving(craving);
      return saveActiveCraving(dependencies, craving);
    });
  }

  function startCraving(targetId) {
    saveCraving(createActiveCraving(dependencies.services.createId(), targetId, Date.now()));
  }

  const isAwaitingStart = isFocused && storedCravingId === null && newCraving === null;
  const resolvedTargetId = resolveCravingTarget(targets, requestedTargetId)?.id;
  const startResolvedCraving = useEffectEvent(() => startCraving(resolvedTargetId));
  useEffect(() => {
    if (isAwaitingStart && resolvedTargetId) {
      startResolvedCraving();
    }
  }, [isAwaitingStart, resolvedTargetId]);

  return {
    activeCraving: storedCraving ?? newCraving,
    isStored: storedCraving !== null,
    finishedCravingId: storedCraving?.id === storedCravingId ? null : storedCravingId,
    hasTarget: resolvedTargetId !== undefined,
    startError: error,
    startCraving,
    retrySave: () => saveCraving(newCraving),
  };
}
