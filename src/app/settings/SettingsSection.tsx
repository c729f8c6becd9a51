import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../ui/Field';
import { colors, radii } from '../../ui/theme';

/** A labelled card with a divider between its rows. */
export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Field label={title}>
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, borderRadius: radii.medium, backgroundColor: colors.surface },
  divider: { borderTopWidth: 1, borderTopColor: colors.surfaceRaised },
});
