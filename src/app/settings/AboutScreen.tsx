import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Type from 'lucide-react-native/icons/type';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { FoodImage } from '../../catalog/FoodImage';
import { useNavigator } from '../../core/ScreenContext';
import { BoardImage } from '../../ui/BoardImage';
import { layout } from '../../ui/layout';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { ColumnsScreen } from './ColumnsScreen';
import { LicenseRow } from './LicenseRow';
import licenses from './licenses.json';
import { FoodSafetySection, SafeTemperaturesSection } from './safetySections';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

function AppTitle() {
  return (
    <View style={layout.centered}>
      <View aria-hidden style={[layout.centered, styles.board]}>
        <BoardImage width={200} />
        <FoodImage artId="steak" width={140} />
      </View>
      <Text variant="title">Grill Timer</Text>
      <Text color="textSecondary" isCentered>
        We’ll call every flip.
      </Text>
    </View>
  );
}

function PrivacySection() {
  return (
    <SettingsSection title="Privacy">
      <SettingsRow
        icon={ShieldCheck}
        iconColor="ready"
        label="No account, no ads, no tracking"
        description="Your timers, plans, scores and settings are stored on this device. We collect nothing."
      />
      <SettingsRow
        icon={WifiOff}
        iconColor="ready"
        label="Works offline"
        description="The app only contacts your phone’s app store, to show prices and to buy, check and restore food packs."
      />
    </SettingsSection>
  );
}

function LicenseSection() {
  return (
    <SettingsSection title="Licences">
      <LicenseRow
        icon={Type}
        label="Barlow fonts"
        description="SIL Open Font License 1.1"
        paragraphs={licenses.barlow}
      />
      <LicenseRow
        icon={Shapes}
        label="Lucide icons"
        description="ISC License"
        paragraphs={licenses.lucide}
      />
    </SettingsSection>
  );
}

export function AboutScreen() {
  const { closeScreen } = useNavigator();
  return (
    <ColumnsScreen
      header={<ScreenHeader title="About" onBack={closeScreen} />}
      firstColumn={
        <>
          <AppTitle />
          <PrivacySection />
          <FoodSafetySection />
        </>
      }
      secondColumn={
        <>
          <SafeTemperaturesSection />
          <LicenseSection />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  board: { width: 200, height: 140, marginBottom: 4 },
});
