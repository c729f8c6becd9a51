import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../core/ScreenContext';
import { Grate } from '../../grill/grate/Grate';
import { useLayoutKind } from '../../posture/useLayoutKind';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { formatScore } from '../formatScore';
import { useGame } from '../Game';
import { GameLayout } from '../GameLayout';
import { ModeToggle } from '../ModeToggle';
import { TrophyBadge } from '../TrophyBadge';
import { RulesCard } from './RulesCard';
import { StartBell } from './StartBell';

/** Sets the intensity of the fire behind the bell. */
const DECORATIVE_ITEM_COUNT = 4;

/** Before the round: the bell, the best score and the rules. */
export function IntroView() {
  const { closeScreen } = useNavigator();
  const bestScore = useGame().getBestScore();
  const layoutKind = useLayoutKind();

  const header = (
    <View style={[layout.row, styles.header]}>
      <ModeToggle mode="game" onSwitch={closeScreen} />
      <TrophyBadge text={bestScore === null ? 'No score yet' : `Best ${formatScore(bestScore)}`} />
    </View>
  );
  const title = (
    <View style={[layout.fill, layout.centered]}>
      <Text role="heading" variant="title" size={30} maxScale={1} isCentered>
        Three minutes at the grill
      </Text>
      <Text color="textSecondary" maxScale={1.2} isCentered>
        Ring again for extra orders
      </Text>
    </View>
  );
  const grate = (
    <Grate itemCount={DECORATIVE_ITEM_COUNT}>{(size) => <StartBell size={size} />}</Grate>
  );

  if (layoutKind === 'stacked') {
    return <GameLayout header={header} grate={grate} footer={<RulesCard />} />;
  }
  return (
    <GameLayout
      header={
        <>
          {header}
          {title}
          <RulesCard />
        </>
      }
      grate={grate}
    />
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
