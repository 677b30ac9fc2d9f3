import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/common';
import { colors, sizes, spacing } from '@/constants';

import { ZoomablePhoto } from './ZoomablePhoto';

type PhotoPagerProps = { urls: readonly string[]; initialIndex?: number; onClose: () => void };

/** A full-screen pager, open while it is mounted. Android's back button closes it. */
export function PhotoPager({ urls, initialIndex = 0, onClose }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={urls}
          keyExtractor={(url) => url}
          initialScrollIndex={initialIndex}
          getItemLayout={(_urls, index) => ({ length: width, offset: width * index, index })}
          onScroll={(event) =>
            setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item, index }) => (
            <ZoomablePhoto url={item} label={t('media.photo', { number: index + 1 })} />
          )}
        />
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <IconButton icon="close" label={t('common.close')} color="onPrimary" onPress={onClose} />
          <Text variant="button" color="onPrimary" align="center" style={styles.counter}>
            {`${currentIndex + 1} / ${urls.length}`}
          </Text>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.text },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.backdrop,
  },
  counter: { flex: 1, marginRight: sizes.touchTarget },
});
