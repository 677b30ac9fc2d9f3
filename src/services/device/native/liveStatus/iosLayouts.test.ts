import { buildCare, buildStatusData, createTime, widgetCases } from '@tests/statusData';
import { listNodes, renderInRuntime, type WidgetNode } from '@tests/widgetRuntime';

import { buildSnapshot } from '@/features/liveStatus/snapshot';

import { renderLiveActivity } from './iosActivityLayout';
import { renderIosWidget } from './iosWidgetLayout';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

// The extension draws any view that it does not know as a blank.
const DRAWN_VIEW_TYPES = ['TextView', 'HStackView', 'VStackView', 'ImageView', 'SpacerView'];
const TIME = createTime('12:08');

const listTexts = (tree: unknown): unknown[] => listNodes(tree).map((node) => node.props.text);
const listUnknownViews = (tree: unknown): WidgetNode[] =>
  listNodes(tree).filter((node) => !DRAWN_VIEW_TYPES.includes(node.type));

function renderActivity(data = buildStatusData(), environment = {}): Record<string, WidgetNode> {
  const { appearance, values } = buildSnapshot(data, TIME).live!;
  return renderInRuntime(renderLiveActivity, { appearance, values }, environment);
}

describe.each(widgetCases)('$name, $state', ({ name, data, expectedTexts }) => {
  const content = buildSnapshot(data, TIME).widgets[name];

  test('draws its text with known views', () => {
    const tree = renderInRuntime(renderIosWidget, content);

    expect(listTexts(tree)).toEqual(expect.arrayContaining(expectedTexts));
    expect(listUnknownViews(tree)).toEqual([]);
  });

  test('opens its screen', () => {
    expect(renderInRuntime(renderIosWidget, content).props.modifiers).toContainEqual({
      $type: 'widgetURL',
      url: name === 'HourlyWeather' ? 'sallang://forecast' : 'sallang://log',
    });
  });
});

test('a widget without props draws a placeholder', () => {
  expect(renderInRuntime(renderIosWidget, {}).props.systemName).toBe('pawprint.fill');
});

test('the lock screen has the weather, its observation time, the counts and the photo', () => {
  const { banner } = renderActivity();

  expect(listTexts(banner).filter(Boolean)).toEqual([
    ...["Koko's day", '19°', 'observed 12:00'],
    ...['Poop', '0', 'Pee', '2', 'Meal', '1'],
  ]);
  expect(listNodes(banner).map((node) => node.props.uiImage)).toContain('file:///photo.png');
});

test('the Dynamic Island has compact, minimal and expanded forms', () => {
  const activity = renderActivity();

  expect(activity.compactLeading?.props.uiImage).toBe('file:///small.png');
  expect(listTexts(activity.compactTrailing)).toContain('19°');
  expect(activity.minimal?.props.uiImage).toBe('file:///small.png');
  expect(listTexts(activity.expandedTrailing)).toContain('observed 12:00');
  expect(listTexts(activity.expandedBottom)).toContain('Meal');
  expect(listUnknownViews(Object.values(activity))).toEqual([]);
});

test('an activity without weather or entries draws zero counts', () => {
  const data = buildStatusData({ weather: null, care: buildCare({ entries: [] }) });

  expect(listTexts(renderActivity(data).banner).filter(Boolean)).toEqual([
    "Koko's day",
    ...['Poop', '0', 'Pee', '0', 'Meal', '0'],
  ]);
});

test('an activity that is stale after midnight draws zero counts', () => {
  const { banner } = renderActivity(buildStatusData(), { isStale: true });

  expect(listTexts(banner)).not.toContain('2');
});

test('an activity without props draws a placeholder', () => {
  const { banner } = renderInRuntime<Record<string, WidgetNode>>(renderLiveActivity, {});

  expect(banner?.props.systemName).toBe('pawprint.fill');
});
