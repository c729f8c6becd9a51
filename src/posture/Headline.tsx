import { StyleSheet, View } from 'react-native';
import { useTick } from '../core/useTick';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/theme';
import { FontScaleContext } from '../ui/typography';
import { fitHeadline, type HeadlineLimits } from './fitHeadline';

interface Props extends HeadlineLimits {
  format: (nowMs: number) => string;
  color: ColorName;
}

/** A countdown or a keyword, as large as the limits allow, in a box as tall as its glyphs. */
export function Headline({ format, color, ...limits }: Props) {
  const text = useTick(format);
  const { fontSize, scaleX, width, height } = fitHeadline(text, limits);
  // A short lineHeight clips glyphs on phones, so the full line overflows the box instead. The
  // font's ascent is 1 em, and the extra width prevents wrapping.
  const lineStyle = {
    top: height - fontSize,
    width: width / scaleX + fontSize,
    transform: [{ scaleX }],
  };
  return (
    <View style={[styles.box, { width, height }]}>
      <View style={[styles.line, lineStyle]}>
        <FontScaleContext value={1}>
          <Text testID="headline" variant="title" size={fontSize} color={color}>
            {text}
          </Text>
        </FontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  line: { position: 'absolute', left: 0, transformOrigin: 'left' },
});
