import { createWidgetSnapshot } from '../domain/widgetSnapshot';

async function syncWidget({ store, services }) {
  if (store.getStatus() === 'ready') {
    await services.writeWidgetSnapshot(createWidgetSnapshot(store.getState(), Date.now()));
  }
}

/** Writes the snapshot after each load and commit. Returns the unsubscribe function. */
export function startWidgetSync(dependencies) {
  return dependencies.store.subscribe(() => {
    // A failed write must not fail the user's save. The next change or launch repeats it.
    syncWidget(dependencies).catch(() => {});
  });
}
