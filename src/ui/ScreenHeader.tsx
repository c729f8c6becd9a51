import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';
import { sizes } from './theme';

const MAX_SHORT_TITLE_LENGTH = 16;

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Adds a back button and makes the title small and centred. */
  onBack?: () => void;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: Props) {
  const isNested = onBack !== undefined;
  const largeVariant = title.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <View style={[layout.row, styles.header]}>
      {isNested && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <View style={layout.fill}>
        <Text
          role="heading"
          variant={isNested ? 'label' : largeVariant}
          maxScale={1.3}
          isCentered={isNested}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" maxScale={1.4} color="textSecondary" isCentered={isNested}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[layout.row, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 16, paddingVertical: 8 },
  trailing: { minWidth: sizes.touchTarget },
});
