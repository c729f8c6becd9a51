import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { TickingString } from '../../ui/TickingString';

interface Props {
  name: string;
  formatStatus: (nowMs: number) => string;
  statusColor?: ColorName;
}

/** The line above a timeline bar. The status wraps below a long name. */
export function StepHeading({ name, formatStatus, statusColor = 'textSecondary' }: Props) {
  return (
    <View style={styles.heading}>
      <Text testID="step-name" variant="label" size={16} maxScale={1.5} style={styles.text}>
        {name}
      </Text>
      <Text variant="smallLabel" maxScale={1.5} color={statusColor} style={styles.text}>
        <TickingString format={formatStatus} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: { flexShrink: 1 },
});
