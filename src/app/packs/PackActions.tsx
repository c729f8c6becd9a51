import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../core/Store';
import { usePacks } from '../../packs/Packs';
import type { PackWithStatus } from '../../packs/PackStatuses';
import { Button } from '../../ui/Button';
import { joinDetails } from '../../ui/joinDetails';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';

function StoreNote({ pack, hasPrice }: { pack: PackWithStatus; hasPrice: boolean }) {
  const packs = usePacks();
  const refreshState = useStore(packs.refreshState);
  const needsPrice = pack.status === 'locked' && !hasPrice;

  if (pack.status === 'pending') {
    return <Notice icon={Hourglass} message="Waiting for approval. It will unlock by itself." />;
  }
  if (needsPrice && refreshState !== 'loading') {
    return (
      <Notice icon={CloudOff} message="Couldn’t load the price">
        <Button label="Retry" variant="plain" isCompact onPress={() => void packs.refreshPacks()} />
      </Notice>
    );
  }
  return (
    <Text variant="caption" maxScale={1.2} color="textSecondary">
      {needsPrice
        ? 'Loading the price…'
        : joinDetails(pack.status === 'locked' && 'Pay once', 'Yours to keep', 'Works offline')}
    </Text>
  );
}

/** Buy and Restore, below a line about the state of the purchase. */
export function PackActions({ pack }: { pack: PackWithStatus }) {
  const packs = usePacks();
  const price = useStore(packs.prices)[pack.id];
  const activeRequest = useStore(packs.activeRequest);
  const buyLabel = price === undefined ? 'Buy' : `Buy for ${price}`;
  // A pending pack keeps its button, because StoreKit never reports a declined request.
  const isPending = pack.status === 'pending';

  return (
    <View>
      <View style={styles.note}>
        <StoreNote pack={pack} hasPrice={price !== undefined} />
      </View>
      <View style={layout.actionRow}>
        <Button
          label="Restore"
          variant="secondary"
          isLoading={activeRequest === 'restore'}
          isDisabled={activeRequest !== null}
          onPress={() => void packs.restorePacks()}
        />
        {pack.status === 'owned' ? (
          <View style={[layout.fill, layout.row, layout.centered, styles.unlocked]}>
            <Check size={22} color={colors.ready} />
            <Text variant="label" size={19} maxScale={1.3} color="ready">
              Unlocked
            </Text>
          </View>
        ) : (
          <Button
            label={isPending ? 'Ask again' : buyLabel}
            variant={isPending ? 'secondary' : 'primary'}
            isLoading={activeRequest === 'purchase'}
            isDisabled={activeRequest !== null}
            onPress={() => void packs.buyPack(pack.id)}
            style={layout.fill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingTop: 8 },
  unlocked: { borderRadius: radii.medium, borderWidth: 1, borderColor: colors.border },
});
