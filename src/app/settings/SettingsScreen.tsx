import AudioLines from 'lucide-react-native/icons/audio-lines';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import Speech from 'lucide-react-native/icons/speech';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useAlarms } from '../../alarms/Alarms';
import { useNavigator } from '../../core/ScreenContext';
import { useStore } from '../../core/Store';
import { PREHEAT_MINUTES } from '../../grill/Preheat';
import { useSettings } from '../../settings/Settings';
import { RadioGroup } from '../../ui/RadioGroup';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { AlarmVolumeRow } from './AlarmVolumeRow';
import { ButtonRow } from './ButtonRow';
import { ColumnsScreen } from './ColumnsScreen';
import { DeletePlansRow } from './DeletePlansRow';
import { NotificationsRow } from './NotificationsRow';
import { PacksBanner } from './PacksBanner';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

const UNIT_OPTIONS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

const GRILL_TYPE_OPTIONS = [
  { value: 'gas', label: 'Gas' },
  { value: 'charcoal', label: 'Charcoal' },
] as const;

function CookingSection() {
  const settings = useSettings();
  const units = useStore(settings.units);
  const grillType = useStore(settings.grillType);
  return (
    <SettingsSection title="Cooking">
      <SettingsRow
        icon={Thermometer}
        label="Units"
        description={units === 'C' ? 'Celsius and centimetres' : 'Fahrenheit and inches'}
      >
        <RadioGroup
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={settings.units.set}
        />
      </SettingsRow>
      <SettingsRow
        icon={Flame}
        label="Grill type"
        description={`${PREHEAT_MINUTES[grillType]} min preheat`}
      >
        <RadioGroup
          label="Grill type"
          options={GRILL_TYPE_OPTIONS}
          value={grillType}
          onChange={settings.grillType.set}
        />
      </SettingsRow>
      <SwitchRow
        icon={AudioLines}
        label="Ambient sound"
        description="Crackling coals and sizzle"
        setting={settings.shouldPlayAmbientSound}
      />
      <SwitchRow
        icon={Sun}
        label="Keep screen awake"
        description="While food is cooking"
        setting={settings.shouldKeepAwake}
      />
    </SettingsSection>
  );
}

function AlarmSection() {
  const settings = useSettings();
  const alarms = useAlarms();
  return (
    <SettingsSection title="Alarms">
      <NotificationsRow />
      <AlarmVolumeRow />
      <SwitchRow
        icon={Vibrate}
        label="Vibration"
        description="Vibrate with every alarm"
        setting={settings.shouldVibrate}
      />
      <SwitchRow
        icon={Speech}
        label="Spoken alerts"
        description="While the app is open"
        setting={settings.shouldSpeakAlerts}
      />
      {alarms.canRingInSilentMode && (
        <SwitchRow
          icon={BellRing}
          label="Ring in silent mode"
          description="Even when the app is closed"
          setting={settings.shouldRingInSilentMode}
          onChange={alarms.setRingInSilentMode}
        />
      )}
    </SettingsSection>
  );
}

function AppSection() {
  const { openScreen } = useNavigator();
  return (
    <SettingsSection title="App">
      <ButtonRow
        icon={Info}
        label="About"
        description="Privacy, food safety and licences"
        trailingIcon={ChevronRight}
        onPress={() => openScreen('about', {})}
      />
      <DeletePlansRow />
    </SettingsSection>
  );
}

export function SettingsScreen() {
  return (
    <ColumnsScreen
      header={<ScreenHeader title="Settings" />}
      firstColumn={
        <>
          <PacksBanner />
          <CookingSection />
        </>
      }
      secondColumn={
        <>
          <AlarmSection />
          <AppSection />
        </>
      }
    />
  );
}
