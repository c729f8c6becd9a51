import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RouteParams } from '../../core/Navigator';
import { useAutoClose, useNavigator } from '../../core/ScreenContext';
import { useStore } from '../../core/Store';
import { PAID_PACKS } from '../../packs/FoodPack';
import { usePacks } from '../../packs/Packs';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/typography';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { PackActions } from './PackActions';
import { PackGrate } from './PackGrate';
import { PackSelector } from './PackSelector';

export function PacksScreen({ packId }: RouteParams['packs']) {
  const { paidPacks, refreshPacks } = usePacks();
  const { closeScreen } = useNavigator();
  const isTwoColumn = useIsTwoColumn();
  const isLargeText = useIsLargeText();
  const packs = useStore(paidPacks);
  const defaultPack = packs.find(({ status }) => status !== 'owned') ?? PAID_PACKS[0];
  const [selectedPackId, setSelectedPackId] = useState(packId ?? defaultPack.id);
  const pack = packs.find(({ id }) => id === selectedPackId);
  if (!pack) throw new RangeError(`packId must be a paid pack, received ${selectedPackId}`);

  const isSinglePack = packId !== undefined;

  useEffect(() => void refreshPacks(), [refreshPacks]);
  useAutoClose(isSinglePack && pack.status === 'owned');

  return (
    <Screen isFullWidth={isTwoColumn}>
      <View style={[layout.fill, isTwoColumn && styles.columns]}>
        <View style={isTwoColumn && layout.fill}>
          <ScreenHeader
            title={isSinglePack ? `Unlock ${pack.name}` : 'Food packs'}
            onBack={closeScreen}
          />
          {isTwoColumn && <PackGrate packId={pack.id} />}
        </View>
        <View style={isTwoColumn ? styles.sidebar : layout.fill}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            style={isTwoColumn && layout.contentSized}
            contentContainerStyle={styles.content}
          >
            {!isSinglePack && (
              <PackSelector packs={packs} selectedPackId={pack.id} onSelect={setSelectedPackId} />
            )}
            {!isTwoColumn && <PackGrate packId={pack.id} minHeight={isLargeText ? 420 : 240} />}
            <View style={styles.summary}>
              <Text role="heading" variant="title">
                {pack.name}
              </Text>
              <Text>{pack.description}</Text>
            </View>
          </ScrollView>
          <PackActions pack={pack} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingLeft: 8, paddingBottom: 4 },
  sidebar: { width: 364, maxHeight: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: 8 },
  summary: { paddingHorizontal: 8, paddingTop: 4 },
});
