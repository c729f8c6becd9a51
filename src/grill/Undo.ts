import type { Core } from '../core/Core';

export type Undo = ReturnType<typeof createUndo>;

/** Keeps the latest change revertible for as long as its toast shows. */
export function createUndo({ storage, toast, appState }: Core) {
  let activeUndoToast: ReturnType<typeof toast.get> = null;

  /** Must be called before any change that the pending revert could conflict with. */
  function invalidateUndo(): void {
    if (toast.get() === activeUndoToast) toast.set(null);
  }

  // A toast does not expire in the background.
  appState.subscribe(invalidateUndo);

  return {
    /** Runs `applyChanges` in one transaction. An enclosing call's toast replaces this one. */
    runUndoable(message: string, applyChanges: () => void): void {
      const revertChanges = storage.runTransaction(applyChanges);
      const undoToast = { message, action: { label: 'Undo', onPress: handleUndo } };

      function handleUndo(): void {
        if (toast.get() !== undoToast) return;
        toast.set(null);
        revertChanges();
      }

      // After a failed write, the storage failure's message takes precedence.
      if (storage.isAvailable && !storage.commitStatements()) return;
      activeUndoToast = undoToast;
      toast.set(undoToast);
    },
    invalidateUndo,
  };
}
