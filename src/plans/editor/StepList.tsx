import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { FoodImage } from '../../catalog/FoodImage';
import { useCore } from '../../core/Core';
import { FieldError } from '../../ui/FieldError';
import { formatCount } from '../../ui/formatCount';
import { joinDetails } from '../../ui/joinDetails';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_STEP_COUNT, type PlanMode } from '../Plan';
import { usePlans } from '../Plans';
import { computeDurationMs, computeSchedule } from '../schedule/computeSchedule';
import type { TimedStep } from '../schedule/TimedStep';
import { TimelineCard } from '../schedule/TimelineCard';
import { formatMinutes } from '../schedule/wallTime';
import { StepRow } from './StepRow';
import { useAppearanceCount } from './useAppearanceCount';

const EMPTY_HINTS: Record<PlanMode, string> = {
  sequential: 'Add each food in the order you’ll grill it.',
  together: 'Add each food. We’ll time them to be ready together.',
};

const SAMPLE_ART_IDS = ['sausages', 'steak', 'corn'];

function EmptySteps({ mode }: { mode: PlanMode }) {
  return (
    <View style={[layout.centered, styles.empty]}>
      <View style={layout.row}>
        {SAMPLE_ART_IDS.map((artId) => (
          <FoodImage key={artId} artId={artId} appearance="raw" width={76} />
        ))}
      </View>
      <Text maxScale={1.5} color="textSecondary" isCentered>
        {EMPTY_HINTS[mode]}
      </Text>
    </View>
  );
}

function Hint({ children }: { children: string }) {
  return (
    <Text variant="caption" maxScale={1.5} color="textSecondary" style={styles.message}>
      {children}
    </Text>
  );
}

interface Props {
  mode: PlanMode;
  steps: TimedStep[];
  /** Null without an eat-at time. */
  startAtMs: number | null;
  error: string | undefined;
  /** The list scrolls this view when a step is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** The draft's steps on a timeline, reordered by dragging. */
export function StepList({ mode, steps, startAtMs, error, scrollRef }: Props) {
  const { device } = useCore();
  const { moveStep } = usePlans().editor;
  const appearanceCount = useAppearanceCount();
  const { entries, dinnerAtMs } = computeSchedule(mode, steps);
  const durationMs = computeDurationMs(mode, steps);
  const slackMs = durationMs - dinnerAtMs;
  const summary = joinDetails(formatCount(steps.length, 'step'), formatMinutes(durationMs));

  return (
    <>
      <TimelineCard title={steps.length === 0 ? 'Steps' : summary}>
        {error !== undefined && (
          <View style={styles.message}>
            <FieldError message={error} />
          </View>
        )}
        {steps.length === 0 ? (
          <EmptySteps mode={mode} />
        ) : (
          <Sortable.Grid
            // On iOS the drag gestures can stop working after the screen is re-attached.
            key={appearanceCount}
            data={entries}
            keyExtractor={({ step }) => step.id}
            renderItem={({ item, index }) => (
              <StepRow
                entry={item}
                index={index}
                stepCount={steps.length}
                durationMs={durationMs}
                startAtMs={startAtMs}
              />
            )}
            customHandle
            dragActivationDelay={0}
            activeItemScale={1.03}
            enableActiveItemSnap={false}
            overDrag="vertical"
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollRef}
            onDragStart={() => device.playHaptic('selection')}
            onDragEnd={({ fromIndex, toIndex }) => moveStep(fromIndex, toIndex)}
          />
        )}
      </TimelineCard>
      {steps.length >= MAX_STEP_COUNT && (
        <Hint>{`A plan holds up to ${MAX_STEP_COUNT} steps.`}</Hint>
      )}
      {slackMs > 0 && (
        <Hint>{`Food rests while the next step cooks, so you’ll have ${formatMinutes(slackMs)} to spare.`}</Hint>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { gap: 12, padding: 16, paddingBottom: 32 },
  message: { paddingHorizontal: 16, paddingBottom: 8 },
});
