import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';

/** A form control with its label above it and its validation message below. */
export function Field({
  label,
  error,
  children,
}: {
  label?: string;
  error?: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.field}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
