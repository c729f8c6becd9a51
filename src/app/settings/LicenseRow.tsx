import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { ButtonRow } from './ButtonRow';
import type { SettingsRowProps } from './SettingsRow';

/** A row that expands to the full text of a licence. */
export function LicenseRow({
  paragraphs,
  ...rowProps
}: SettingsRowProps & { paragraphs: string[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ButtonRow
        {...rowProps}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        paragraphs.map((paragraph, index) => (
          <Text key={index} variant="caption" color="textSecondary" style={styles.paragraph}>
            {paragraph}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginHorizontal: 4, marginBottom: 12 },
});
