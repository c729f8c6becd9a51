import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { createRequiredContext } from '../core/createRequiredContext';
import { Dialog, type DialogContent } from './Dialog';
import { layout } from './layout';

const [DialogContext, useShowDialog] =
  createRequiredContext<(content: DialogContent) => void>('DialogContext');

export { useShowDialog };

/**
 * Shows dialogs inside the screen's own React root. A native modal would cover the alarm banner,
 * and on iOS it would block closing the screen under it.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<DialogContent | null>(null);
  const showDialog = useCallback((newContent: DialogContent) => {
    Keyboard.dismiss();
    setContent(newContent);
  }, []);

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={content !== null} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {content && <Dialog content={content} onClose={() => setContent(null)} />}
    </DialogContext>
  );
}
