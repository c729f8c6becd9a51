import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';

const LEGEND = [
  { label: 'cook', color: 'accent' },
  { label: 'rest', color: 'resting' },
] as const;

/** The card around the rows of a timeline, with its title and legend. */
export function TimelineCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.card}>
      <View style={[layout.row, styles.header]}>
        <SectionLabel>{title}</SectionLabel>
        <View aria-hidden style={layout.row}>
          {LEGEND.map(({ label, color }) => (
            <View key={label} style={[layout.row, styles.legendEntry]}>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <Text variant="smallLabel" size={13} maxScale={1.4} color={color}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4, borderRadius: radii.medium, backgroundColor: colors.surface },
  header: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  legendEntry: { gap: 4 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
