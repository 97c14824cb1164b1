export function findById(records, recordId) {
  // New records are appended and are the most often requested.
  return records.findLast((record) => record.id === recordId);
}

/** Like findById, but throws when `records` has no such record. */
export function requireById(records, recordId) {
  const record = findById(records, recordId);
  if (!record) {
    throw new Error(`Record not found: id=${recordId}`);
  }
  return record;
}

export function updateById(records, recordId, changes) {
  return records.map((record) => (record.id === recordId ? { ...record, ...changes } : record));
}

export function removeById(records, recordId) {
  return records.filter((record) => record.id !== recordId);
}

export function filterByTarget(records, targetId) {
  return records.filter((record) => record.targetId === targetId);
}

export function removeByTarget(records, targetId) {
  return records.filter((record) => record.targetId !== targetId);
}
