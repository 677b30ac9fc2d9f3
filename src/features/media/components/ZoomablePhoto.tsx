import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Button, Text } from '@/components/common';
import { colors, spacing } from '@/constants';

import { usePhotoSource } from '../hooks/usePhotoSource';

const MAX_SCALE = 5;

/** One page of the viewer. A pinch zooms around the fingers until they lift. */
export function ZoomablePhoto({ url, label }: { url: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const source = usePhotoSource(url, 'full');
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart((event) => {
      focalOffset.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 });
    })
    .onUpdate((event) => scale.set(Math.min(Math.max(event.scale, 1), MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  if (status === 'failed') {
    return (
      <View style={[styles.page, { width, height }]}>
        <Text color="onPrimary">{t('media.loadFailed')}</Text>
        <Button label={t('common.retry')} size="medium" onPress={() => setStatus('loading')} />
      </View>
    );
  }
  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={[styles.page, { width, height }]}>
        {status === 'loading' && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.onPrimary} />
        )}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel={label}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, overflow: 'hidden' },
});
