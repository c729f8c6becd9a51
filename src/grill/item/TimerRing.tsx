import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTick } from '../../core/useTick';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import { TickingString } from '../../ui/TickingString';
import type { GrillItem } from '../GrillItem';
import { describeItemTime, DUE_APPEARANCES, formatItemTime, getSideProgress } from './itemDisplay';
import { ItemFood } from './ItemFood';

const STROKE_WIDTH = 11;

interface Props {
  item: GrillItem;
  diameter: number;
}

function ProgressRing({ item, diameter }: Props) {
  const fraction = useTick((nowMs) => getSideProgress(item, nowMs));
  const runningColor = item.state === 'paused' ? 'textSecondary' : 'accent';
  const center = diameter / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <Svg aria-hidden width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
      <Circle {...circle} stroke={colors.surfaceRaised} fill={colors.background} />
      {fraction > 0 && (
        <Circle
          {...circle}
          fill="none"
          stroke={colors[DUE_APPEARANCES[item.state]?.color ?? runningColor]}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}

/** The food and its countdown inside a ring that fills over the current side. */
export function TimerRing({ item, diameter }: Props) {
  const dueColor = DUE_APPEARANCES[item.state]?.color;
  return (
    <View
      style={[
        layout.centered,
        { width: diameter, height: diameter, paddingBottom: diameter * 0.03 },
      ]}
    >
      <ProgressRing item={item} diameter={diameter} />
      <ItemFood item={item} width={diameter * 0.46} />
      <Text
        role="timer"
        variant="title"
        size={diameter * 0.27}
        maxScale={1}
        color={dueColor}
        style={{ marginVertical: -diameter * 0.025 }}
      >
        <TickingString format={(nowMs) => formatItemTime(item, nowMs)} />
      </Text>
      <Text
        variant="caption"
        size={Math.max(12, diameter * 0.06)}
        maxScale={1}
        color={dueColor ?? 'textSecondary'}
      >
        {describeItemTime(item)}
      </Text>
    </View>
  );
}
