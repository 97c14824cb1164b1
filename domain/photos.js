/** Returns every photo path that the state refers to. */
export function listPhotoPaths({ skips, reasonCards, progressPhotos, photoDraft }) {
  const photoPaths = [...skips, ...reasonCards, ...progressPhotos, photoDraft?.values]
    .map((record) => record?.photoPath)
    .filter(Boolean);
  return [...new Set(photoPaths)];
}

/**
 * Returns `collections` with each photoPath replaced by its entry in `newPathsByPath`, if it has
 * one.
 */
export function renamePhotoPaths(collections, newPathsByPath) {
  const renamePath = (record) => ({
    ...record,
    photoPath: newPathsByPath.get(record.photoPath) ?? record.photoPath,
  });
  return {
    ...collections,
    skips: collections.skips.map(renamePath),
    reasonCards: collections.reasonCards.map(renamePath),
    progressPhotos: collections.progressPhotos.map(renamePath),
  };
}

export function sortReasonCards(reasonCards) {
  return [...reasonCards].sort((first, second) => first.order - second.order);
}

/** Sets each card's order to its index in `sortedCards`. */
export function renumberReasonCards(sortedCards) {
  return sortedCards.map((card, order) => ({ ...card, order }));
}

/** Sorts oldest first. Photos of one date stay in the order in which they were added. */
export function sortProgressPhotos(progressPhotos) {
  return [...progressPhotos].sort(
    (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
  );
}
