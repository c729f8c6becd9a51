import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import celebration from '../../../assets/lottie/celebration.json';
import { useCatalog } from '../../catalog/Catalog';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/formatCount';
import { joinDetails } from '../../ui/joinDetails';
import { joinNames } from '../../ui/joinNames';
import { layout } from '../../ui/layout';
import { getCoveringSquare, LottieLayer } from '../../ui/LottieLayer';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { usePlans } from '../Plans';
import { formatMinutes } from '../schedule/wallTime';
import { ServingBoard } from '../ServingBoard';
import { OtherAlerts } from './OtherAlerts';
import type { PlanRun } from './PlanRun';
import { RestCountdowns } from './RestCountdowns';

/** A finished run: the whole dinner on a board, and the rests that are still counting down. */
export function DinnerReady({ run, onDone }: { run: PlanRun; onDone: () => void }) {
  const catalog = useCatalog();
  const frame = useSafeAreaFrame();
  const isTwoColumn = useIsTwoColumn();
  const { startAtMs, dinnerAtMs } = usePlans().runner.getSchedule(run, run.startedAtMs);
  const artIds = run.steps.map(({ foodId }) => catalog.getFood(foodId).artId);

  return (
    <Screen
      isFullWidth={isTwoColumn}
      background={<LottieLayer source={celebration} style={getCoveringSquare(frame)} />}
    >
      <View style={[layout.fill, isTwoColumn && styles.columns]}>
        <View style={[styles.board, isTwoColumn && styles.column]}>
          <ServingBoard artIds={artIds} maxWidth={Math.min(frame.width, 520)} />
        </View>
        <View style={isTwoColumn ? styles.column : styles.summary}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            style={isTwoColumn && layout.contentSized}
            contentContainerStyle={styles.text}
          >
            <Text variant="label" maxScale={1.3} color="accent" isCentered>
              {run.name}
            </Text>
            <Text
              role="heading"
              variant="title"
              size={Math.min(frame.width * 0.15, 60)}
              maxScale={1}
              isCentered
            >
              Dinner is ready
            </Text>
            <RestCountdowns run={run} />
            <Text maxScale={1.3} isCentered>
              {joinNames(run.steps.map(catalog.getName))}
            </Text>
            <Text variant="caption" maxScale={1.3} color="textSecondary" isCentered>
              {joinDetails(
                formatCount(run.steps.length, 'step'),
                `${formatMinutes(dinnerAtMs - startAtMs)} from grill to table`,
              )}
            </Text>
          </ScrollView>
          <View style={[layout.actionRow, styles.actions]}>
            <OtherAlerts />
            <Button label="Done" onPress={onDone} />
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'space-evenly' },
  column: { flex: 1, maxWidth: 500, justifyContent: 'center' },
  board: { flex: 4, minHeight: 180, justifyContent: 'flex-end', padding: 16 },
  summary: { flexGrow: 1, flexShrink: 1 },
  text: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  actions: { flexDirection: 'column' },
});
