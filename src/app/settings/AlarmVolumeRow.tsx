import Slider from '@react-native-community/slider';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlarms } from '../../alarms/Alarms';
import { useStore } from '../../core/Store';
import { useSettings } from '../../settings/Settings';
import { Button } from '../../ui/Button';
import { colors, sizes } from '../../ui/theme';
import { SettingsRow } from './SettingsRow';

export function AlarmVolumeRow() {
  const { alarmVolume } = useSettings();
  const { playTestSound } = useAlarms();
  const storedPercent = Math.round(useStore(alarmVolume) * 100);
  const [draftPercent, setDraftPercent] = useState<number | null>(null);
  const isSlidingRef = useRef(false);
  const percent = Math.round(draftPercent ?? storedPercent);

  function saveVolume(newPercent: number): void {
    isSlidingRef.current = false;
    setDraftPercent(null);
    alarmVolume.set(newPercent / 100);
  }

  function handleValueChange(newPercent: number): void {
    // A screen reader changes the value without starting or completing a slide.
    if (isSlidingRef.current) setDraftPercent(newPercent);
    else saveVolume(newPercent);
  }

  return (
    <View>
      <SettingsRow
        icon={Volume2}
        label="Alarm volume"
        description={percent === 0 ? 'Lowest, still audible' : `${percent}%`}
      >
        <Button
          label="Test"
          accessibilityLabel="Test alarm sound"
          variant="secondary"
          icon={Play}
          isCompact
          onPress={playTestSound}
        />
      </SettingsRow>
      <View style={styles.sliderFrame}>
        <Slider
          accessibilityLabel="Alarm volume"
          aria-valuenow={percent}
          value={storedPercent}
          maximumValue={100}
          step={5}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.steel}
          thumbTintColor={colors.textPrimary}
          onSlidingStart={() => (isSlidingRef.current = true)}
          onValueChange={handleValueChange}
          onSlidingComplete={saveVolume}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sliderFrame: { marginTop: -8, marginBottom: 4, marginHorizontal: 4 },
  slider: { height: sizes.touchTarget },
});
