import { StyleSheet, View } from 'react-native';
import { SteelBar } from './SteelBar';

/** The gap between the lid and the grate. It holds nothing interactive. */
export function Hinge({ height }: { height: number }) {
  return (
    <View testID="hinge" aria-hidden style={[styles.hinge, { height }]}>
      <SteelBar width={84} height={16} jointCount={2} />
      <SteelBar width={84} height={16} jointCount={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  hinge: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
