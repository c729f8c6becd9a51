import Eye from 'lucide-react-native/icons/eye';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Food } from '../../catalog/Food';
import { getDonenessWarning, getTargetTempC, isHighRisk } from '../../catalog/foodSafety';
import { useTick } from '../../core/useTick';
import { formatDegrees, useUnits } from '../../settings/units';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { TickingString } from '../../ui/TickingString';
import { getTakeOffHint, type GrillItem } from '../GrillItem';
import { estimateTempC, getStage, STAGES } from '../timer/doneness';

const STAGE_COLORS = {
  raw: 'accent',
  searing: 'accent',
  cooking: 'accent',
  ready: 'ready',
  overdone: 'danger',
} as const;

function StageBar({ item }: { item: GrillItem }) {
  const currentStage = useTick((nowMs) => getStage(item, nowMs));
  return (
    <View accessible role="img" aria-label={`Stage: ${currentStage}`} style={styles.columns}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <ProgressBar
            fraction={index <= STAGES.indexOf(currentStage) ? 1 : 0}
            color={STAGE_COLORS[currentStage]}
          />
          <Text
            variant="smallLabel"
            size={12}
            maxScale={1}
            isCentered
            color={stage === currentStage ? 'textPrimary' : 'textSecondary'}
          >
            {stage}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible testID={`figure-${label}`} style={[layout.fill, layout.centered]}>
      <Text variant="heading" size={30}>
        {children}
      </Text>
      <Text variant="caption" maxScale={1.5} color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** The stage, the temperatures, the flip count and the advice for an item. */
export function ItemFacts({ item, food }: { item: GrillItem; food: Food }) {
  const units = useUnits();
  const targetTempC = getTargetTempC(food, item.doneness);
  const isFinished = item.state === 'ready' || item.state === 'overdone';
  const hint = isFinished ? getTakeOffHint(item, food, units) : null;
  const note = isFinished ? getDonenessWarning(food, item.doneness, units) : food.tip;
  return (
    <>
      {hint !== null && <Notice icon={isHighRisk(food) ? Thermometer : Eye} message={hint} />}
      <StageBar item={item} />
      <View style={styles.columns}>
        <Figure label="Estimate">
          <TickingString
            format={(nowMs) => formatDegrees(estimateTempC(item, targetTempC, nowMs), units)}
          />
        </Figure>
        <Figure label="Target">{formatDegrees(targetTempC, units)}</Figure>
        <Figure label="Flips">{item.flips}</Figure>
      </View>
      {Boolean(note) && (
        <Text variant="caption" color="textSecondary" isCentered>
          {note}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 4 },
  stage: { flex: 1, gap: 4 },
});
