import { useState } from 'react';
import { useStoredValue } from '../context/DependenciesContext';
import { findById } from '../domain/records';

/**
 * Returns the record that a route names, or undefined. A record deleted while its screen is mounted
 * is still returned, so that the screen keeps its content during the exit animation.
 */
export function useRecord(collectionName, recordId) {
  const record = findById(useStoredValue(collectionName), recordId);
  const [initialRecord] = useState(record);
  return record ?? (initialRecord?.id === recordId ? initialRecord : undefined);
}
