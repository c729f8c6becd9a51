import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';

interface Props {
  header: ReactNode;
  firstColumn: ReactNode;
  secondColumn: ReactNode;
}

/** A scrolling screen whose two columns are stacked unless the screen is wide. */
export function ColumnsScreen({ header, firstColumn, secondColumn }: Props) {
  const isTwoColumn = useIsTwoColumn();
  const columnStyle = [styles.column, isTwoColumn && layout.fill];
  return (
    <Screen isFullWidth={isTwoColumn}>
      {header}
      <ScrollView>
        <View style={[styles.content, isTwoColumn && styles.columns]}>
          <View style={columnStyle}>{firstColumn}</View>
          <View style={columnStyle}>{secondColumn}</View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, padding: 16, paddingTop: 4 },
  columns: { flexDirection: 'row' },
  column: { gap: 20 },
});
