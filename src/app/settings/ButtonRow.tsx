import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { colors } from '../../ui/theme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface Props extends SettingsRowProps {
  onPress: () => void;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  /** For a row that shows and hides the content below it. */
  isExpanded?: boolean;
}

export function ButtonRow({
  onPress,
  trailingIcon: TrailingIcon,
  isDisabled = false,
  isExpanded,
  ...rowProps
}: Props) {
  return (
    <Pressable
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={layout.row}
    >
      <View style={layout.fill}>
        <SettingsRow {...rowProps} />
      </View>
      {TrailingIcon && <TrailingIcon size={20} color={colors.textSecondary} />}
    </Pressable>
  );
}
