import type { Core } from '../core/Core';

export type Undo = ReturnType<typeof createUndo>;

/** Offers to revert the latest change, for as long as its toast shows. */
export function createUndo({ storage, toast, appState }: Core) {
  let offeredToast: ReturnType<typeof toast.get> = null;

  /** Must be called before any change that the offered revert could conflict with. */
  function withdrawOffer(): void {
    if (toast.get() === offeredToast) toast.set(null);
  }

  // A toast does not expire in the background.
  appState.subscribe(withdrawOffer);

  return {
    /** Runs `applyChanges` in one transaction. An enclosing call's offer replaces this one. */
    runUndoable(message: string, applyChanges: () => void): void {
      const revertChanges = storage.runTransaction(applyChanges);
      const undoToast = { message, action: { label: 'Undo', onPress: handleUndo } };

      function handleUndo(): void {
        if (toast.get() !== undoToast) return;
        toast.set(null);
        revertChanges();
      }

      // After a failed write, the storage failure's message takes precedence.
      if (storage.isAvailable && !storage.commit()) return;
      offeredToast = undoToast;
      toast.set(undoToast);
    },
    withdrawOffer,
  };
}
