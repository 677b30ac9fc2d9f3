import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { SEONGSU } from '@tests/fakeDeviceServices';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { PointField } from './PointField';

const onChange = jest.fn();

async function openPicker(): Promise<void> {
  onChange.mockClear();
  await renderComponent(<PointField label="Last seen" value={null} onChange={onChange} />);
  await pressControl('Choose on the map');
}

test("confirms the map's centre", async () => {
  await openPicker();

  fireEvent(screen.getByTestId('map'), 'cameraChange', { lat: 35.1, lon: 129, zoom: 17 });
  await pressControl('Use this location');

  expect(onChange).toHaveBeenCalledWith({ lat: 35.1, lon: 129 });
});

test('the location button moves the pin to the device', async () => {
  await openPicker();

  await pressControl('My location');

  await waitFor(() => expect(screen.getByTestId('map').props.camera).toMatchObject(SEONGSU));
});

test("Android's back button closes the picker without a change", async () => {
  await openPicker();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByTestId('map')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});
