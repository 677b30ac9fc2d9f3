import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, radii, shadows, spacing } from '@/constants';

const SWIPE_DISTANCE_POINTS = 56;
const HANDLE_HIT_SLOP = { top: spacing.sm, bottom: spacing.xxl };

type SwipePanelProps = {
  label: string;
  onSwipeDown: () => void;
  onSwipeUp: () => void;
  children: ReactNode;
};

/** A non-modal panel that slides in from the bottom and leaves the map usable. */
export function SwipePanel({
  label,
  onSwipeDown,
  onSwipeUp,
  children,
}: SwipePanelProps): ReactElement {
  const { t } = useTranslation();
  const offset = useSharedValue(SWIPE_DISTANCE_POINTS);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  // Reanimated skips an animation when the system's reduced motion setting is on.
  useEffect(() => offset.set(withTiming(0)), [offset]);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-10, 10])
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > SWIPE_DISTANCE_POINTS) onSwipeDown();
      if (translationY < -SWIPE_DISTANCE_POINTS) onSwipeUp();
    });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        role="region"
        aria-label={label}
        onAccessibilityEscape={onSwipeDown}
        style={[styles.panel, offsetStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          hitSlop={HANDLE_HIT_SLOP}
          onPress={onSwipeDown}
          style={styles.handle}
        />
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
