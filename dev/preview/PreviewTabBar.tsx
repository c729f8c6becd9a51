import { Image, StyleSheet, View } from 'react-native';
import { TABS } from '../../src/app/screens';
import type { RouteName } from '../../src/core/Navigator';
import { layout } from '../../src/ui/layout';
import { Pressable } from '../../src/ui/Pressable';
import { Text } from '../../src/ui/Text';
import { colors } from '../../src/ui/theme';

export const TAB_BAR_HEIGHT = 50;

// Metro picks a density variant by itself; Vite does not.
const ICON_URLS = import.meta.glob<string>('../../assets/tabs/*@3x.png', {
  query: '?url',
  import: 'default',
  eager: true,
});

export function PreviewTabBar({
  selectedRouteName,
  onSelect,
}: {
  selectedRouteName: RouteName;
  onSelect: (routeName: RouteName) => void;
}) {
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ routeName, title }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'textSecondary';
        const uri = ICON_URLS[`../../assets/tabs/${title.toLowerCase()}@3x.png`];
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(routeName)}
            style={[layout.fill, layout.centered]}
          >
            <Image aria-hidden source={{ uri }} tintColor={colors[color]} style={styles.icon} />
            <Text variant="smallLabel" size={12} color={color}>
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: TAB_BAR_HEIGHT, flexDirection: 'row' },
  icon: { width: 24, height: 24, marginBottom: 2 },
});
