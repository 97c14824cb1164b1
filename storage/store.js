import { EMPTY_STATE } from '../domain/emptyState';
import { readState } from './stateReader';
import { createStateWriter } from './stateWriter';

/**
 * Holds the app's immutable state. Its status is "loading", "ready", "unreadable", "newerVersion"
 * or "unavailable" (the key-value store cannot even list its keys).
 */
export function createStore(keyValueStore) {
  const listeners = new Set();
  let status = 'loading';
  let state = EMPTY_STATE;
  let writer = null;
  let lastOperation = Promise.resolve();
  let lastCleanup = Promise.resolve();

  // Operations run one at a time, and never during a cleanup, which could remove their new chunks.
  function enqueueOperation(operation) {
    const runOperation = () => lastCleanup.then(operation);
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  }

  function publishState(nextStatus, nextState) {
    status = nextStatus;
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  async function persistChanges(changes) {
    await writer.writeChanges(changes);
    publishState('ready', { ...state, ...changes });
    // The commit is complete, so the user does not wait for this. The next commit repeats a failed
    // cleanup.
    lastCleanup = writer.removeUnusedChunks(state.retainedKeys).catch(() => {});
  }

  function loadState() {
    return enqueueOperation(async () => {
      const storedState = await readState(keyValueStore).catch(() => null);
      if (!storedState) {
        publishState('unavailable', EMPTY_STATE);
        return;
      }
      writer = createStateWriter(keyValueStore, storedState);
      publishState(storedState.status, storedState.state);
    });
  }

  /**
   * Persists and then publishes the collections that `computeChanges(latestState)` returns.
   * On rejection the state is unchanged.
   */
  function commitChanges(computeChanges) {
    return enqueueOperation(async () => {
      if (status !== 'ready') {
        throw new Error(`Cannot commit changes: expected status ready, received ${status}`);
      }
      const changes = computeChanges(state);
      if (Object.keys(changes).length > 0) {
        await persistChanges(changes);
      }
    });
  }

  /**
   * Like commitChanges, but rewrites every collection and also proceeds over data that could not be
   * read. Call it only for a choice that the user has confirmed.
   */
  function overwriteState(computeChanges) {
    return enqueueOperation(async () => {
      if (status === 'loading' || status === 'unavailable') {
        throw new Error(`Cannot overwrite state before the stored keys are read: status=${status}`);
      }
      await persistChanges({ ...state, ...computeChanges(state) });
    });
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    getStatus: () => status,
    getState: () => state,
    subscribe,
    loadState,
    commitChanges,
    overwriteState,
  };
}
