import { useBackHandler, useNavigator } from '../core/ScreenContext';
import { useShowDialog } from './DialogHost';

/**
 * Returns a function that closes a form's screen, asking first when `hasUnsavedChanges`.
 * Android's back button calls the same function.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { closeScreen } = useNavigator();
  const showDialog = useShowDialog();

  function requestClose(): void {
    if (!hasUnsavedChanges) return closeScreen();
    showDialog({
      title: 'Discard changes?',
      message: 'Your changes haven’t been saved.',
      actions: [{ label: 'Discard', variant: 'danger', onPress: closeScreen }],
      cancelLabel: 'Keep editing',
    });
  }

  useBackHandler(requestClose);
  return requestClose;
}
