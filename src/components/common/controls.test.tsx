import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner, Button, Chip, IconButton, ListRow, RatingStars, SegmentedTabs } from '.';

const onPress = jest.fn();
beforeEach(() => onPress.mockClear());

test.each([
  ['Button', <Button key="" label="Target" size="small" onPress={onPress} />],
  ['IconButton', <IconButton key="" icon="close" label="Target" onPress={onPress} />],
  ['Chip', <Chip key="" label="Target" onPress={onPress} />],
])('%s is a labelled button with a 44 pt target', (_name, element) => {
  render(element);

  expect(screen.getByRole('button', { name: 'Target' })).toHaveStyle({
    minWidth: 44,
    minHeight: 44,
  });
});

test('a busy button keeps its label and ignores presses', () => {
  render(<Button label="Save" isBusy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('segmented tabs report the pressed value', () => {
  const options = [
    { value: 'day', label: 'Day' },
    { value: 'week', label: 'Week' },
  ];
  render(<SegmentedTabs options={options} value="day" onChange={onPress} />);

  fireEvent.press(screen.getByRole('tab', { name: 'Week', selected: false }));

  expect(onPress).toHaveBeenCalledWith('week');
});

test("a list row's switch is labelled by the row's title", () => {
  render(<ListRow title="Alerts" toggle={{ isOn: false, onChange: onPress }} />);

  fireEvent(screen.getByRole('switch', { name: 'Alerts' }), 'valueChange', true);

  expect(onPress).toHaveBeenCalledWith(true);
});

test('rating stars report the pressed value', () => {
  render(<RatingStars rating={0} onChange={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: '4 out of 5 stars' }));

  expect(onPress).toHaveBeenCalledWith(4);
});

test('rating stars mark the current value as selected', () => {
  render(<RatingStars rating={3} onChange={onPress} />);

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('3 out of 5 stars');
});

test('an error banner is announced', () => {
  render(<Banner tone="danger" message="Saving failed" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saving failed');
});
