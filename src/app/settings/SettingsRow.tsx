import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabeledRow } from '../../ui/LabeledRow';
import { layout } from '../../ui/layout';
import { type ColorName, colors, radii } from '../../ui/theme';
import { useIsLargeText } from '../../ui/typography';

export interface SettingsRowProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  label: string;
  description?: string;
}

/** An icon, a label and a control. At large font sizes the label takes the icon's width. */
export function SettingsRow({
  icon: Icon,
  iconColor = 'accent',
  label,
  description,
  children,
}: SettingsRowProps & { children?: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[layout.row, styles.row]}>
      {!isLargeText && (
        <View style={[layout.centered, styles.icon]}>
          <Icon size={20} color={colors[iconColor]} />
        </View>
      )}
      <View style={layout.fill}>
        <LabeledRow label={label} description={description}>
          {children}
        </LabeledRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingVertical: 10 },
  icon: { width: 40, height: 40, borderRadius: radii.small, backgroundColor: colors.surfaceRaised },
});
