import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors, radii, shadows, spacing } from '@/constants';

const SWIPE_DISTANCE_POINTS = 56;

type SwipePanelProps = {
  label: string;
  onSwipeDown: () => void;
  onSwipeUp: () => void;
  children: ReactNode;
};

function settlePanel(offset: Animated.Value): void {
  Animated.spring(offset, { toValue: 0, bounciness: 0, speed: 20, useNativeDriver: true }).start();
}

/** A non-modal panel that slides in from the bottom and leaves the map usable. */
export function SwipePanel({
  label,
  onSwipeDown,
  onSwipeUp,
  children,
}: SwipePanelProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(SWIPE_DISTANCE_POINTS));
  useEffect(() => settlePanel(offset), [offset]);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-10, 10])
    .onUpdate(({ translationY }) => offset.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      settlePanel(offset);
      if (translationY > SWIPE_DISTANCE_POINTS) onSwipeDown();
      if (translationY < -SWIPE_DISTANCE_POINTS) onSwipeUp();
    });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        role="region"
        aria-label={label}
        aria-live="polite"
        onAccessibilityEscape={onSwipeDown}
        style={[styles.panel, { transform: [{ translateY: offset }] }]}
      >
        <View style={styles.handle} />
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
    ...shadows.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
});
