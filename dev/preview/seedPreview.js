import { awardBadges } from '../../actions/badges';
import { EMPTY_STATE } from '../../domain/emptyState';
import { createStore } from '../../storage/store';
import { drawDemoPictures } from '../demo/demoPictures';
import { createDemoRecords } from '../demo/demoRecords';

/** Fills in the fields that a seed may omit. */
function completeSeed({ targets = [], slips = [], settings, ...collections }) {
  return {
    ...collections,
    targets: targets.map((target) => ({ pastPrices: [], goal: null, ...target })),
    slips: slips.map((slip) => ({ cravingId: null, ...slip })),
    settings: { ...EMPTY_STATE.settings, ...settings },
  };
}

async function storeDemoData({ store, services }) {
  for (const [photoPath, dataUrl] of Object.entries(drawDemoPictures())) {
    await services.documentFiles.copyFile(dataUrl, photoPath);
  }
  await store.commitChanges(() => completeSeed(createDemoRecords(Date.now())));
  await awardBadges({ store, services });
}

/** Seeds empty storage from `globalThis.previewSeed`, or with demo data if the URL has `?demo`. */
export async function seedPreview(services) {
  const isDemo = new URLSearchParams(window.location.search).has('demo');
  const isEmpty = (await services.keyValueStore.getAllKeys()).length === 0;
  if (!isEmpty || !(isDemo || globalThis.previewSeed)) {
    return;
  }
  const store = createStore(services.keyValueStore);
  await store.loadState();
  if (globalThis.previewSeed) {
    await store.commitChanges(() => completeSeed(globalThis.previewSeed));
  } else {
    await storeDemoData({ store, services });
  }
  // A load waits for the last commit's cleanup, which must end before the app's own store writes.
  await store.loadState();
}
