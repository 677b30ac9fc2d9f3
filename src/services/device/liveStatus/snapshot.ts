/**
 * What the widgets and the live status draw, as finished text and colours.
 * Widget content holds no null or undefined: iOS stores it in UserDefaults, which rejects both.
 */
import type { ImageProps } from '@expo/ui/swift-ui';
import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Schemas } from '../../api/client';

export type HexColor = `#${string}`;
export type WidgetName = 'DailyLog' | 'HourlyWeather' | 'WalkStatus' | 'Medication';

export type WidgetIcon = {
  /** The SF Symbol that iOS draws. */
  symbol: NonNullable<ImageProps['systemName']>;
  /** The Ionicons glyph that Android draws. */
  glyph: keyof typeof Ionicons.glyphMap;
  color: HexColor;
  label: string;
};

/** The Dynamic Island refuses an image that is larger than its slot. */
export type WidgetImage = { uri: string; smallUri: string };

export type Palette = Record<'text' | 'secondary' | 'primary' | 'background', HexColor>;

export type CounterTile = { label: string; count: number; background: HexColor };
export type HourColumn = {
  label: string;
  icon: WidgetIcon;
  temperature: string;
  probability: string;
};
export type DoseRow = { icon: WidgetIcon; name: string; status: string; statusColor: HexColor };

export type WidgetBody =
  | { kind: 'message'; imageUri: string; message: string }
  | { kind: 'dailyLog'; imageUri: string; counters: CounterTile[]; lastEntry: string }
  | { kind: 'hourlyWeather'; hours: HourColumn[] }
  | { kind: 'walkStatus'; icon: WidgetIcon; detail: string; window: string; windowColor: HexColor }
  | { kind: 'medication'; doses: DoseRow[] };

export type WidgetContent = {
  /** The deep link that a tap opens. */
  url: string;
  title: string;
  /** When the data was fetched. */
  age: string;
  /** The whole widget as text, since TalkBack cannot read the bitmap that Android draws. */
  description: string;
  palette: Palette;
  body: WidgetBody;
};

/** The part of the live status that the server returns unchanged in its pushes. */
export type LiveAppearance = {
  title: string;
  image: WidgetImage;
  palette: Palette;
  counters: { key: `${'poop' | 'pee' | 'meal'}Count`; label: string; background: HexColor }[];
  symbols: Record<Schemas['WeatherCondition'], [WidgetIcon['symbol'], HexColor]>;
  /** In both, `%s` stands for the time. */
  observedTemplate: string;
  forecastTemplate: string;
};

export type LiveActivityProps = { appearance: LiveAppearance; values: Schemas['LiveValues'] };

export type LiveContent = LiveActivityProps & {
  url: string;
  /** The next midnight, from which the counts are yesterday's. */
  staleTime: Date;
  /** `values` as text, for Android's notification. */
  text: string;
  channelName: string;
};

export type Snapshot = {
  time: Date;
  widgets: Record<WidgetName, WidgetContent>;
  /** Null when signed out or without a dog. */
  live: LiveContent | null;
};
