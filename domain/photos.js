/** Returns every photo path that the state refers to. */
export function listPhotoPaths({ skips, reasonCards, progressPhotos, photoDraft }) {
  const photoPaths = [...skips, ...reasonCards, ...progressPhotos, photoDraft?.values]
    .map((record) => record?.photoPath)
    .filter(Boolean);
  return [...new Set(photoPaths)];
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
