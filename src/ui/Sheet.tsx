import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Backdrop } from './Backdrop';
import { KeyboardAvoidingView } from './KeyboardAvoidingView';
import { layout } from './layout';
import { colors, radii, sizes } from './theme';
import { useSafeAreaPadding } from './useSafeAreaPadding';

const ENTRY_OFFSET = 400;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 800;
const SPRING = { duration: 320, dampingRatio: 0.9 };

interface Props {
  /** The area that can be dragged down to close the sheet. */
  header: ReactNode;
  children: ReactNode;
  onClose: () => void;
  maxWidth?: number;
}

/** The content of a transparent modal screen. */
export function Sheet({ header, children, onClose, maxWidth = sizes.readableWidth }: Props) {
  const { paddingBottom, ...outerPadding } = useSafeAreaPadding();
  const offset = useSharedValue(useReducedMotion() ? 0 : ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, offset.get()) }],
  }));

  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(translationY))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      // Also after onClose, which may ask a question and leave the sheet open.
      offset.set(withSpring(0, SPRING));
    });

  return (
    <KeyboardAvoidingView style={layout.fill}>
      <Backdrop onPress={onClose} />
      <View style={[styles.container, outerPadding]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { maxWidth, paddingBottom }, offsetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    flexShrink: 1,
    marginTop: 8,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 5,
    marginTop: 8,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.steel,
  },
});
