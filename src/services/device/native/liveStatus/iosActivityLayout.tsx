import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LiveActivityProps } from '../../liveStatus/snapshot';

/**
 * The Live Activity's lock-screen and Dynamic Island layouts. Like `renderIosWidget`, it is
 * compiled to a string and can use only its arguments and the imports above.
 */
export function renderLiveActivity(
  props: Partial<LiveActivityProps>,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { appearance, values } = props;
  if (!appearance || !values) {
    const paw = <Image systemName="pawprint.fill" size={16} color="gray" />;
    return { banner: paw, compactLeading: paw, minimal: paw, expandedCenter: paw };
  }

  const { palette, image } = appearance;
  const { weather } = values;
  const renderText = (text: string, size: number, color: string, isBold = false) => (
    <Text
      modifiers={[
        font({ size, weight: isBold ? 'bold' : 'regular' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );
  const renderPhoto = (uri: string, size: number, radius: number) => (
    <Image
      uiImage={uri}
      modifiers={[resizable(), frame({ width: size, height: size }), cornerRadius(radius)]}
    />
  );
  const renderTemperature = (size: number, color: string) => {
    if (!weather) return <Image systemName="pawprint.fill" size={size} color={color} />;
    const symbol = appearance.symbols[weather.condition];
    return (
      <HStack spacing={4}>
        {symbol && <Image systemName={symbol[0]} size={size} color={symbol[1]} />}
        {renderText(`${weather.temperature}°`, size, color, true)}
      </HStack>
    );
  };
  const renderWeather = (color: string, captionColor: string) => {
    if (!weather) return undefined;
    const template = weather.isObserved ? appearance.observedTemplate : appearance.forecastTemplate;
    return (
      <VStack alignment="trailing" spacing={0} modifiers={[layoutPriority(1)]}>
        {renderTemperature(20, color)}
        {renderText(template.replace('%s', weather.time), 12, captionColor)}
      </VStack>
    );
  };
  const counters = (
    <HStack spacing={6}>
      {appearance.counters.map((counter) => (
        <HStack
          key={counter.key}
          spacing={4}
          modifiers={[
            frame({ maxWidth: 1000 }),
            padding({ vertical: 5 }),
            background(counter.background),
            cornerRadius(12),
          ]}
        >
          {renderText(counter.label, 12, palette.secondary)}
          {renderText(
            String(environment.isStale ? 0 : values[counter.key]),
            15,
            palette.text,
            true,
          )}
        </HStack>
      ))}
    </HStack>
  );

  return {
    banner: (
      <HStack
        spacing={12}
        modifiers={[padding({ all: 14 }), activityBackgroundTint(palette.background)]}
      >
        {renderPhoto(image.uri, 72, 18)}
        <VStack alignment="leading" spacing={6}>
          <HStack>
            {renderText(appearance.title, 16, palette.text, true)}
            <Spacer />
            {renderWeather(palette.text, palette.secondary)}
          </HStack>
          {counters}
        </VStack>
      </HStack>
    ),
    // The Dynamic Island is always black.
    compactLeading: renderPhoto(image.smallUri, 24, 12),
    compactTrailing: renderTemperature(14, 'white'),
    minimal: renderPhoto(image.smallUri, 24, 12),
    expandedLeading: renderPhoto(image.uri, 52, 16),
    expandedCenter: renderText(appearance.title, 15, 'white', true),
    expandedTrailing: renderWeather('white', 'white'),
    expandedBottom: counters,
  };
}
