import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../core/ScreenContext';
import { useStore } from '../../core/Store';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { ListCell } from '../../ui/ListCell';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { usePlans } from '../Plans';
import { ServingBoard } from '../ServingBoard';
import { PlanCard } from './PlanCard';

const SAMPLE_ART_IDS = ['steak', 'corn', 'sausages', 'shrimp'];

function EmptyPlans() {
  return (
    <View style={[layout.fill, layout.centered, styles.empty]}>
      <ServingBoard artIds={SAMPLE_ART_IDS} maxWidth={290} />
      <View style={styles.emptyText}>
        <Text variant="heading" size={30} maxScale={1.3} isCentered>
          No plans yet
        </Text>
        <Text maxScale={1.4} color="textSecondary" isCentered>
          List what’s for dinner and we’ll tell you when each thing goes on.
        </Text>
      </View>
    </View>
  );
}

export function PlansScreen() {
  const { loadedPlans, loadNextPage, planCount } = usePlans();
  const { openScreen } = useNavigator();
  const plans = useStore(loadedPlans);
  const isEmpty = useStore(planCount) === 0;

  const isTwoColumn = useIsTwoColumn();
  const columnCount = isTwoColumn ? 2 : 1;
  const newPlanButton = {
    label: 'New plan',
    icon: Plus,
    onPress: () => openScreen('planEditor', {}),
  };
  useLayoutEffect(loadNextPage, [loadNextPage]);

  return (
    <Screen isFullWidth={isTwoColumn}>
      <ScreenHeader title="Cook plans">
        {isTwoColumn && <Button {...newPlanButton} isCompact />}
      </ScreenHeader>
      {isEmpty ? (
        <EmptyPlans />
      ) : (
        <FlashList
          // The list can reuse outdated row layouts after numColumns changes.
          key={columnCount}
          CellRendererComponent={ListCell}
          testID="plan-list"
          data={plans}
          numColumns={columnCount}
          renderItem={({ item }) => <PlanCard plan={item} />}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.list}
        />
      )}
      {!isTwoColumn && (
        <View style={layout.actionRow}>
          <Button {...newPlanButton} style={layout.fill} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 10 },
  empty: { gap: 20, paddingHorizontal: 32, paddingBottom: 12 },
  emptyText: { gap: 4 },
});
