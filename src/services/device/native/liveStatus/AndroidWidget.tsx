// These components are called as plain functions to build a bitmap, so they cannot use hooks.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  IconWidget,
  ImageWidget,
  TextWidget,
  type FlexWidgetStyle,
  type ImageWidgetSource,
} from 'react-native-android-widget';

import type { HexColor, WidgetContent, WidgetIcon } from '../../liveStatus/snapshot';

const row: FlexWidgetStyle = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' };
// In a row, a weighted child with no width of its own takes an equal share.
const equalWidth: FlexWidgetStyle = { flex: 1, width: 0 };

type LabelProps = {
  text: string;
  color: HexColor;
  size?: number;
  isBold?: boolean;
  lineCount?: number;
};

function Label({ text, color, size = 12, isBold, lineCount = 1 }: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lineCount}
      truncate="END"
      allowFontScaling={false}
      style={{ color, fontSize: size, fontWeight: isBold ? 'bold' : 'normal' }}
    />
  );
}

function Glyph({ icon, size }: { icon: WidgetIcon; size: number }): ReactElement {
  const character = String.fromCodePoint(Number(Ionicons.glyphMap[icon.glyph]));
  return <IconWidget font="Ionicons" icon={character} size={size} style={{ color: icon.color }} />;
}

function renderSections({ title, age, palette, body }: WidgetContent): ReactElement[] {
  const ageLabel = <Label key="age" text={age} color={palette.secondary} />;
  const renderPhotoHeader = (imageUri: string): ReactElement => (
    <FlexWidget key="header" style={{ ...row, flexGap: 6 }}>
      <ImageWidget
        image={imageUri as ImageWidgetSource}
        imageWidth={28}
        imageHeight={28}
        radius={14}
      />
      <Label text={title} color={palette.text} size={14} isBold />
    </FlexWidget>
  );
  const wideHeader = (
    <FlexWidget key="header" style={{ ...row, flexGap: 8 }}>
      <FlexWidget style={equalWidth}>
        <Label text={title} color={palette.text} size={15} isBold />
      </FlexWidget>
      {ageLabel}
    </FlexWidget>
  );

  switch (body.kind) {
    case 'message':
      return [
        renderPhotoHeader(body.imageUri),
        <Label key="message" text={body.message} color={palette.text} size={14} lineCount={3} />,
        ageLabel,
      ];
    case 'dailyLog':
      return [
        renderPhotoHeader(body.imageUri),
        <FlexWidget key="counters" style={{ ...row, flexGap: 4 }}>
          {body.counters.map(({ label, count, background }) => (
            <FlexWidget
              key={label}
              style={{
                ...equalWidth,
                alignItems: 'center',
                paddingVertical: 3,
                borderRadius: 12,
                backgroundColor: background,
              }}
            >
              <Label text={String(count)} color={palette.text} size={18} isBold />
              <Label text={label} color={palette.secondary} />
            </FlexWidget>
          ))}
        </FlexWidget>,
        <FlexWidget key="footer">
          <Label text={body.lastEntry} color={palette.text} />
          {ageLabel}
        </FlexWidget>,
      ];
    case 'hourlyWeather':
      return [
        wideHeader,
        <FlexWidget key="hours" style={row}>
          {body.hours.map(({ label, icon, temperature, probability }) => (
            <FlexWidget key={label} style={{ ...equalWidth, alignItems: 'center', flexGap: 3 }}>
              <Label text={label} color={palette.secondary} />
              <Glyph icon={icon} size={22} />
              <Label text={temperature} color={palette.text} size={15} isBold />
              <Label text={probability} color={palette.primary} />
            </FlexWidget>
          ))}
        </FlexWidget>,
      ];
    case 'walkStatus':
      return [
        <FlexWidget key="header" style={{ ...row, flexGap: 6 }}>
          <Glyph icon={body.icon} size={28} />
          <Label text={body.detail} color={palette.text} lineCount={2} />
        </FlexWidget>,
        <FlexWidget key="advice">
          <Label text={title} color={palette.text} size={16} isBold />
          <Label text={body.window} color={body.windowColor} isBold lineCount={2} />
        </FlexWidget>,
        ageLabel,
      ];
    case 'medication':
      return [
        <FlexWidget key="doses" style={{ width: 'match_parent', flexGap: 10 }}>
          {wideHeader}
          {body.doses.map(({ icon, name, status, statusColor }, index) => (
            <FlexWidget key={index} style={{ ...row, flexGap: 8 }}>
              <Glyph icon={icon} size={20} />
              <FlexWidget style={equalWidth}>
                <Label text={name} color={palette.text} size={14} isBold />
              </FlexWidget>
              <Label text={status} color={statusColor} />
            </FlexWidget>
          ))}
        </FlexWidget>,
      ];
  }
}

export function AndroidWidget({ content }: { content: WidgetContent }): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.description}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 14,
        borderRadius: 20,
        backgroundColor: content.palette.background,
      }}
    >
      {renderSections(content)}
    </FlexWidget>
  );
}
