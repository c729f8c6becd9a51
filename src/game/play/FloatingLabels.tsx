import { memo, useDeferredValue } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { type ColorName, colors, radii } from '../../ui/theme';
import { formatPoints } from '../formatScore';
import { useRound, useRoundTick } from '../Game';
import { type OutcomeKind, POINTS } from '../round/scoring';

const DURATION_MS = 900;

interface Label {
  text: string;
  color: ColorName;
  size: number;
}

const LABELS: Record<'grate' | 'rail', Partial<Record<OutcomeKind, Label>>> = {
  grate: {
    served: { text: formatPoints(POINTS.served), color: 'ready', size: 42 },
    perfect_flip: { text: formatPoints(POINTS.perfect_flip), color: 'flipDue', size: 32 },
    burnt: { text: formatPoints(POINTS.burnt), color: 'danger', size: 38 },
    early_flip: { text: 'Too early', color: 'textPrimary', size: 20 },
    repeated_flip: { text: 'No bonus', color: 'textPrimary', size: 20 },
    late_flip: { text: 'Late', color: 'textPrimary', size: 20 },
  },
  rail: {
    order_timeout: { text: formatPoints(POINTS.order_timeout), color: 'danger', size: 28 },
    grill_full: { text: 'Grill is full', color: 'textPrimary', size: 16 },
  },
};

const fadeOut = {
  animationName: { from: { opacity: 1 }, '70%': { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: DURATION_MS,
  animationFillMode: 'forwards',
} satisfies CSSAnimationProperties;

const floatUp = {
  ...fadeOut,
  animationName: {
    from: { opacity: 1, transform: [{ translateY: 0 }, { scale: 0.5 }, { rotate: '0deg' }] },
    '20%': { opacity: 1, transform: [{ translateY: -24 }, { scale: 1.15 }, { rotate: '-7deg' }] },
    '70%': { opacity: 1, transform: [{ translateY: -40 }, { scale: 1 }, { rotate: '-7deg' }] },
    to: { opacity: 0, transform: [{ translateY: -60 }, { scale: 1 }, { rotate: '-7deg' }] },
  },
} satisfies CSSAnimationProperties;

const FloatingLabel = memo(function FloatingLabel({ text, color, size }: Label) {
  const animation = useReducedMotion() ? fadeOut : floatUp;
  return (
    <Animated.View style={[styles.label, animation]}>
      <Text variant="title" size={size} maxScale={1} color={color} isCentered>
        {text}
      </Text>
    </Animated.View>
  );
});

interface Props {
  area: keyof typeof LABELS;
  getFrame: (slotIndex: number) => ViewStyle;
}

/** Covers the grate or the rail, and floats each recent outcome up from its slot. */
export function FloatingLabels({ area, getFrame }: Props) {
  // The tapped card renders first.
  const outcomes = useDeferredValue(useRound((round) => round.outcomes));
  const expiredCount = useRoundTick(
    (elapsedMs) => outcomes.filter(({ atMs }) => elapsedMs - atMs > DURATION_MS).length,
  );
  return (
    <View aria-hidden style={layout.decorativeLayer}>
      {outcomes.slice(expiredCount).map(({ kind, slotIndex }, offset) => {
        const label = LABELS[area][kind];
        if (!label) return null;
        return (
          <View
            key={expiredCount + offset}
            style={[layout.centered, styles.slot, getFrame(slotIndex)]}
          >
            <FloatingLabel {...label} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  label: {
    paddingHorizontal: 8,
    borderRadius: radii.small,
    backgroundColor: colors.overlay,
    boxShadow: `0 0 10px 4px ${colors.overlay}`,
  },
});
