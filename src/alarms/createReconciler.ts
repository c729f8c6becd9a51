/**
 * Returns a function that requests a run of `reconcile`. Runs never overlap, and the requests that
 * arrive during one run cause exactly one more, so the last run always sees the latest state.
 */
export function createReconciler(
  reconcile: () => Promise<void>,
  onError: (cause: unknown) => void,
): () => void {
  let queue = Promise.resolve();
  let isRunQueued = false;

  return () => {
    if (isRunQueued) return;
    isRunQueued = true;
    queue = queue
      .then(() => {
        isRunQueued = false;
        return reconcile();
      })
      .catch(onError);
  };
}
