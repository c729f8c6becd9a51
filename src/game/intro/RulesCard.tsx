import HandPlatter from 'lucide-react-native/icons/hand-platter';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { formatPoints } from '../formatScore';
import { POINTS } from '../round/scoring';

const RULES = [
  { Icon: ReceiptText, color: 'textPrimary', text: 'Tap an order to grill it', points: null },
  {
    Icon: RefreshCw,
    color: 'flipDue',
    text: 'Flip on yellow, not before',
    points: POINTS.perfect_flip,
  },
  { Icon: HandPlatter, color: 'ready', text: 'Serve on green, or it burns', points: POINTS.served },
] as const;

export function RulesCard() {
  return (
    <View style={layout.card}>
      {RULES.map(({ Icon, color, text, points }) => (
        <View key={text} accessible style={[layout.row, styles.rule]}>
          <View style={[layout.centered, styles.icon, { backgroundColor: colors[color] }]}>
            <Icon size={20} color={colors.textOnAccent} />
          </View>
          <Text variant="label" size={16} maxScale={1.4} style={layout.fill}>
            {text}
          </Text>
          {points !== null && (
            <Text variant="heading" size={22} maxScale={1.2} color={color}>
              {formatPoints(points)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { gap: 12 },
  icon: { width: 36, height: 36, borderRadius: radii.small },
});
