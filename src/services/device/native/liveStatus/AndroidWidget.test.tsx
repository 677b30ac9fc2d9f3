import { buildStatusData, createTime, widgetCases } from '@tests/statusData';

import { buildSnapshot } from '@/features/liveStatus/snapshot';

import type { WidgetContent } from '../../liveStatus/snapshot';
import { AndroidWidget } from './AndroidWidget';

type Tree = { props: Record<string, unknown>; children?: Tree[] };

// The library has no public way to reach the tree that it hands to Android.
const {
  buildWidgetTree,
} = require('react-native-android-widget/lib/commonjs/api/build-widget-tree');

const TIME = createTime('12:08');
const buildTree = (content: WidgetContent): Tree =>
  buildWidgetTree(<AndroidWidget content={content} />);
const listTexts = (tree: Tree): unknown[] => [
  tree.props.text,
  ...(tree.children ?? []).flatMap(listTexts),
];

describe.each(widgetCases)('$name, $state', ({ name, data, expectedTexts }) => {
  const content = buildSnapshot(data, TIME).widgets[name];

  test('draws its text', () => {
    expect(listTexts(buildTree(content))).toEqual(expect.arrayContaining(expectedTexts));
  });

  test('opens its screen', () => {
    expect(buildTree(content).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: name === 'HourlyWeather' ? 'sallang://forecast' : 'sallang://log' },
    });
  });
});

test('TalkBack reads the whole widget', () => {
  const tree = buildTree(buildSnapshot(buildStatusData(), TIME).widgets.DailyLog);

  expect(tree.props.accessibilityLabel).toBe(
    'Koko, Poop 0, Pee 2, Meal 1, 11:40 Mina, As of 12:05',
  );
});
