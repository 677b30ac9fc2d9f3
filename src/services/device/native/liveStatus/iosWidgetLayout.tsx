import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement, ReactNode } from 'react';

import type { WidgetContent, WidgetIcon } from '../../liveStatus/snapshot';

/**
 * The layout of all four widgets. Babel compiles it to a string that the extension evaluates, so
 * it can use only its props and the unrenamed imports above, and cannot share helpers.
 */
export function renderIosWidget(props: Partial<WidgetContent>): ReactElement {
  'widget';
  const { url, title = '', age = '', palette, body } = props;
  // The widget gallery's placeholder has no props.
  if (!url || !palette || !body) {
    return (
      <Image
        systemName="pawprint.fill"
        size={40}
        color="gray"
        modifiers={[containerBackground('white', 'widget')]}
      />
    );
  }

  const fullWidth = frame({ maxWidth: 1000 });
  const renderText = (text: string, size: number, color: string, isBold = false, lineCount = 1) => (
    <Text
      modifiers={[
        font({ size, weight: isBold ? 'bold' : 'regular' }),
        foregroundStyle(color),
        lineLimit(lineCount),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );
  const renderCaption = (text: string) => renderText(text, 12, palette.secondary);
  const renderIcon = (icon: WidgetIcon, size: number) => (
    <Image
      systemName={icon.symbol}
      size={size}
      color={icon.color}
      modifiers={[frame({ height: size + 4 }), accessibilityLabel(icon.label)]}
    />
  );
  const renderPhoto = (uri: string, size: number) => (
    <Image
      uiImage={uri}
      modifiers={[resizable(), frame({ width: size, height: size }), clipShape('circle')]}
    />
  );
  const renderWideHeader = () => (
    <HStack>
      {renderText(title, 15, palette.text, true)}
      <Spacer />
      {renderCaption(age)}
    </HStack>
  );
  const renderFrame = (children: ReactNode[]) => (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' }),
        containerBackground(palette.background, 'widget'),
        widgetURL(url),
      ]}
    >
      {children}
    </VStack>
  );
  const spacer = <Spacer minLength={0} />;

  switch (body.kind) {
    case 'message':
      return renderFrame([
        <HStack key="header" spacing={6}>
          {renderPhoto(body.imageUri, 28)}
          {renderText(title, 14, palette.text, true)}
        </HStack>,
        spacer,
        renderText(body.message, 14, palette.text, false, 3),
        spacer,
        renderCaption(age),
      ]);
    case 'dailyLog':
      return renderFrame([
        <HStack key="header" spacing={6}>
          {renderPhoto(body.imageUri, 28)}
          {renderText(title, 14, palette.text, true)}
        </HStack>,
        spacer,
        <HStack key="counters" spacing={4}>
          {body.counters.map((counter) => (
            <VStack
              key={counter.label}
              spacing={0}
              modifiers={[
                fullWidth,
                padding({ vertical: 4 }),
                background(counter.background),
                cornerRadius(12),
              ]}
            >
              {renderText(String(counter.count), 19, palette.text, true)}
              {renderCaption(counter.label)}
            </VStack>
          ))}
        </HStack>,
        spacer,
        renderText(body.lastEntry, 12, palette.text),
        renderCaption(age),
      ]);
    case 'hourlyWeather':
      return renderFrame([
        renderWideHeader(),
        spacer,
        <HStack key="hours" spacing={0}>
          {body.hours.map((hour) => (
            <VStack key={hour.label} spacing={3} modifiers={[fullWidth]}>
              {renderCaption(hour.label)}
              {renderIcon(hour.icon, 20)}
              {renderText(hour.temperature, 15, palette.text, true)}
              {renderText(hour.probability, 12, palette.primary)}
            </VStack>
          ))}
        </HStack>,
      ]);
    case 'walkStatus':
      return renderFrame([
        <HStack key="header" spacing={6}>
          {renderIcon(body.icon, 24)}
          {renderText(body.detail, 12, palette.text, false, 2)}
        </HStack>,
        spacer,
        renderText(title, 17, palette.text, true),
        renderText(body.window, 13, body.windowColor, true, 2),
        spacer,
        renderCaption(age),
      ]);
    case 'medication':
      return renderFrame([
        renderWideHeader(),
        <VStack key="doses" spacing={8} modifiers={[padding({ top: 10 })]}>
          {body.doses.map((dose, index) => (
            <HStack key={index} spacing={8}>
              {renderIcon(dose.icon, 18)}
              {renderText(dose.name, 14, palette.text, true)}
              <Spacer />
              <HStack modifiers={[layoutPriority(1)]}>
                {renderText(dose.status, 12, dose.statusColor)}
              </HStack>
            </HStack>
          ))}
        </VStack>,
      ]);
  }
}
