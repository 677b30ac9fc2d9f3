import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeField } from '@/components/form';
import { renderComponent } from '@tests/renderScreen';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="system-picker" {...props} />,
  };
});

const pickedDate = new Date('2021-03-04T00:00:00+09:00');

async function openPicker(): Promise<jest.Mock> {
  const onChange = jest.fn();
  await renderComponent(
    <DateTimeField label="Birthday" mode="date" value={null} onChange={onChange} />,
    {
      services: { DateTimePicker: NativeDateTimePicker },
    },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Birthday' }));
  return onChange;
}

test('shows Seoul time whatever the device time zone', async () => {
  await openPicker();

  expect(screen.getByTestId('system-picker')).toHaveProp('timeZoneName', 'Asia/Seoul');
});

test('reports the confirmed value once and closes', async () => {
  const onChange = await openPicker();

  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, pickedDate);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onChange.mock.calls).toEqual([[pickedDate]]);
  expect(screen.queryByTestId('system-picker')).toBeNull();
});

test('closes without a change when dismissed', async () => {
  const onChange = await openPicker();

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else fireEvent(screen.getByTestId('system-picker'), 'dismiss');

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByTestId('system-picker')).toBeNull();
});
