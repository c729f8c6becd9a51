import BookOpen from 'lucide-react-native/icons/book-open';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { StyleSheet, View } from 'react-native';
import type { SafetyClass } from '../../catalog/Food';
import { FoodImage } from '../../catalog/FoodImage';
import { SAFETY_CLASS_NAMES } from '../../catalog/foodNames';
import { MIN_SAFE_TEMP_C } from '../../catalog/foodSafety';
import { formatTemperature, useUnits } from '../../settings/units';
import { LabeledRow } from '../../ui/LabeledRow';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

interface SafetyExample {
  safetyClass: SafetyClass;
  artId: string;
  note?: string;
}

const REST_NOTE = 'Then rest for 3 min';

const SAFETY_EXAMPLES: SafetyExample[] = [
  { safetyClass: 'poultry', artId: 'chicken_drumsticks' },
  { safetyClass: 'minced_meat', artId: 'burger', note: 'Beef, lamb or pork' },
  { safetyClass: 'sausage', artId: 'sausages', note: 'Fresh beef, lamb or pork' },
  { safetyClass: 'pork', artId: 'pork_chop', note: REST_NOTE },
  { safetyClass: 'whole_cut', artId: 'steak', note: REST_NOTE },
  { safetyClass: 'fish', artId: 'salmon' },
  { safetyClass: 'shellfish', artId: 'shrimp' },
];

function SafeTemperatureRow({ safetyClass, artId, note }: SafetyExample) {
  const units = useUnits();
  const minSafeTempC = MIN_SAFE_TEMP_C[safetyClass];
  return (
    <View accessible style={[layout.row, styles.row]}>
      <FoodImage artId={artId} width={60} />
      <View style={layout.fill}>
        <LabeledRow label={SAFETY_CLASS_NAMES[safetyClass]} description={note}>
          {minSafeTempC !== null && (
            <Text variant="heading">{formatTemperature(minSafeTempC, units)}</Text>
          )}
        </LabeledRow>
      </View>
    </View>
  );
}

export function FoodSafetySection() {
  return (
    <SettingsSection title="Food safety">
      <SettingsRow
        icon={Thermometer}
        iconColor="flipDue"
        label="Temperatures are estimates"
        description="They come from the time on the grill, not from a probe. Every grill is different, so check meat and fish with a food thermometer."
      />
      <SettingsRow
        icon={BookOpen}
        label="Sources"
        description="Safe temperatures: USDA Food Safety and Inspection Service, FoodSafety.gov and the CDC. Grilling times: published charts from Weber, Char-Broil, the National Pork Board and others."
      />
    </SettingsSection>
  );
}

export function SafeTemperaturesSection() {
  return (
    <SettingsSection title="Safe minimum inside">
      {SAFETY_EXAMPLES.map((example) => (
        <SafeTemperatureRow key={example.safetyClass} {...example} />
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingVertical: 8, paddingRight: 4 },
});
