import { View } from 'react-native';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { formatPoints } from './formatScore';
import { useRound } from './Game';
import { countOutcomes, POINTS, SCORING_KINDS, type ScoringKind } from './round/scoring';

const LABELS: Record<ScoringKind, string> = {
  served: 'Served',
  perfect_flip: 'Perfect flips',
  burnt: 'Burnt',
  order_timeout: 'Missed orders',
};

function BreakdownRow({ kind }: { kind: ScoringKind }) {
  const count = useRound(({ outcomes }) => countOutcomes(outcomes, kind));
  const color = POINTS[kind] > 0 ? 'ready' : 'danger';
  return (
    <View accessible style={layout.row}>
      <Text size={17} maxScale={1.5} style={layout.fill}>
        {LABELS[kind]} ×{count}
      </Text>
      <Text variant="heading" size={21} color={count === 0 ? 'textSecondary' : color}>
        {formatPoints(count * POINTS[kind])}
      </Text>
    </View>
  );
}

export function ScoreBreakdown() {
  return (
    <View testID="score-breakdown" style={layout.card}>
      {SCORING_KINDS.map((kind) => (
        <BreakdownRow key={kind} kind={kind} />
      ))}
    </View>
  );
}
