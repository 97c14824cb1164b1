import { useState } from 'react';
import { useStoredValue } from '../context/DependenciesContext';
import { findById } from '../domain/records';

/**
 * Returns the latest slip if it belongs to the target and was logged after the screen opened, else
 * null.
 */
export function useNewSlip(targetId) {
  const slips = useStoredValue('slips');
  const [initialSlips] = useState(slips);
  const latestSlip = slips.at(-1);
  return latestSlip?.targetId === targetId && !findById(initialSlips, latestSlip.id)
    ? latestSlip
    : null;
}
