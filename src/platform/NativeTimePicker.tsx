import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useCore } from '../core/Core';
import { getTimeOfDay } from '../plans/schedule/wallTime';
import type { TimePickerProps } from '../ui/PlatformViews';
import { colors } from '../ui/theme';
import { TimePickerSheet } from '../ui/TimePickerSheet';

/** Uses the imperative API: the component resets the open dialog whenever a callback changes. */
function AndroidTimePicker({ initialWallMs, is24HourClock, onConfirm, onCancel }: TimePickerProps) {
  const { logError } = useCore();
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: new Date(initialWallMs),
      is24Hour: is24HourClock,
      onValueChange: (_, date) => handleConfirm(getTimeOfDay(date.getTime())),
      onDismiss: () => handleCancel(),
      onError(cause) {
        logError('Opening the time picker failed', cause);
        handleCancel();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('time').catch((cause: unknown) =>
        logError('Dismissing the time picker failed', cause),
      );
    };
  }, [initialWallMs, is24HourClock, logError]);

  return null;
}

/** The wheels follow the device's 12-hour or 24-hour setting by themselves. */
function IosTimePicker({ initialWallMs, onConfirm, onCancel }: TimePickerProps) {
  const [date, setDate] = useState(() => new Date(initialWallMs));
  return (
    <TimePickerSheet onConfirm={() => onConfirm(getTimeOfDay(date.getTime()))} onCancel={onCancel}>
      <DateTimePicker
        testID="time-picker"
        mode="time"
        display="spinner"
        themeVariant="dark"
        textColor={colors.textPrimary}
        value={date}
        onValueChange={(_, newDate) => setDate(newDate)}
      />
    </TimePickerSheet>
  );
}

export function NativeTimePicker(props: TimePickerProps) {
  return Platform.OS === 'ios' ? <IosTimePicker {...props} /> : <AndroidTimePicker {...props} />;
}
