import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../core/ScreenContext';
import { useShowDialog } from '../../ui/DialogHost';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Bell } from '../Bell';
import { useGame, useRound } from '../Game';

/** Quit, the bell and Pause. Android's back button acts like Quit. */
export function RoundControls({ bellHeight }: { bellHeight: number }) {
  const { sendEvent } = useGame();
  const showDialog = useShowDialog();
  const isPaused = useRound(({ state }) => state === 'paused');
  const pauseRound = () => sendEvent({ type: 'PAUSE' });

  function confirmQuit(): void {
    pauseRound();
    showDialog({
      title: 'Quit this round?',
      message: 'Your score won’t be saved.',
      actions: [{ label: 'Quit', variant: 'danger', onPress: () => sendEvent({ type: 'RESET' }) }],
    });
  }

  useBackHandler(confirmQuit);

  return (
    <View style={[layout.row, styles.controls]}>
      <IconButton icon={X} label="Quit round" onPress={confirmQuit} />
      <Bell label="Ring for another order" height={bellHeight} />
      <IconButton icon={Pause} label="Pause" isDisabled={isPaused} onPress={pauseRound} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', marginTop: 'auto', paddingHorizontal: 8 },
});
