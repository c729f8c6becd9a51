import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import dialImage from '../../../assets/scene/dial.webp';
import type { Units } from '../../settings/units';
import { colors, fonts } from '../../ui/theme';
import { DIAL_VIEW_BOX, getDialPoint, listDialTicks } from './dialScale';

const TICK_OUTER_RADIUS = 83;
const LABEL_RADIUS = 59;
const LABEL_FONT_SIZE = 16;
const TARGET_COLOR = '#2FAE62';

function buildTickPath(angle: number, length: number): string {
  const start = getDialPoint(angle, TICK_OUTER_RADIUS);
  const end = getDialPoint(angle, TICK_OUTER_RADIUS - length);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

interface Props {
  diameter: number;
  units: Units;
  /** The angle of the green mark, or null for none. */
  targetAngle: number | null;
}

/** The thermometer's bezel and printed scale. */
export const DialFace = memo(function DialFace({ diameter, units, targetAngle }: Props) {
  const ticks = listDialTicks(units);
  const majorTicks = ticks.filter(({ isMajor }) => isMajor);
  const labeledTicks = ticks.filter(({ hasLabel }) => hasLabel);
  const size = { width: diameter, height: diameter };
  return (
    <>
      <Image source={dialImage} fadeDuration={0} style={size} />
      <Svg {...size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
        {targetAngle !== null && (
          <Path d={buildTickPath(targetAngle, 12)} stroke={TARGET_COLOR} strokeWidth={9} />
        )}
        <Path
          d={ticks.map(({ angle }) => buildTickPath(angle, 6)).join('')}
          stroke={colors.textOnAccent}
          strokeWidth={0.7}
        />
        <Path
          d={majorTicks.map(({ angle }) => buildTickPath(angle, 11)).join('')}
          stroke={colors.textOnAccent}
          strokeWidth={1.8}
        />
        {labeledTicks.map(({ temperature, angle }) => {
          const { x, y } = getDialPoint(angle, LABEL_RADIUS);
          return (
            <SvgText
              key={temperature}
              x={x}
              y={y + LABEL_FONT_SIZE * 0.35}
              textAnchor="middle"
              fontFamily={fonts.display}
              fontSize={LABEL_FONT_SIZE}
              fill={colors.textOnAccent}
            >
              {temperature}
            </SvgText>
          );
        })}
        <SvgText
          y={-19}
          textAnchor="middle"
          fontFamily={fonts.semiBold}
          fontSize={10}
          fill={colors.steel}
        >
          {`°${units} estimate`}
        </SvgText>
      </Svg>
    </>
  );
});
