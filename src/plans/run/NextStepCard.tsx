import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../catalog/Catalog';
import { FoodImage } from '../../catalog/FoodImage';
import { formatCountdown } from '../../core/duration';
import { layout } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import { useIsLargeText } from '../../ui/typography';
import { getNextSteps, type PlanRun } from './PlanRun';

/** What follows the current step of a sequential run. */
export function NextStepCard({ run }: { run: PlanRun }) {
  const catalog = useCatalog();
  const isLargeText = useIsLargeText();
  const [step] = getNextSteps(run);
  const illustration = step ? (
    <FoodImage artId={catalog.getFood(step.foodId).artId} appearance="raw" width={64} />
  ) : (
    <Utensils size={28} color={colors.accent} />
  );
  return (
    <View accessible testID="next-step" style={[layout.row, layout.card, styles.card]}>
      {!isLargeText && illustration}
      <View style={layout.fill}>
        <SectionLabel>{step ? 'Next on' : 'Last step'}</SectionLabel>
        <Text variant="label" maxScale={1.5}>
          {step ? catalog.getName(step) : 'Then it’s time to eat'}
        </Text>
      </View>
      {step && (
        <Text variant="heading" maxScale={1.2} color="textSecondary">
          {formatCountdown(step.totalMs)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 64, paddingVertical: 8 },
});
