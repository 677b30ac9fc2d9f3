import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Modal } from 'react-native';

import { apiBaseUrl } from '@/services/api/baseUrl';
import { renderComponent } from '@tests/renderScreen';

import { PhotoStrip } from './PhotoStrip';

async function openViewer(): Promise<void> {
  await renderComponent(<PhotoStrip urls={['/media/a.jpg', '/media/b.jpg']} />);
  fireEvent.press(screen.getByRole('button', { name: 'View photo 2' }));
}

test('requests a public thumbnail without the token', async () => {
  await renderComponent(<PhotoStrip urls={['/media/a.jpg']} />);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `${apiBaseUrl}/media/a.jpg?size=thumbnail`,
  });
});

test('requests a private photo with the token', async () => {
  await renderComponent(<PhotoStrip urls={['/media/private/a.jpg']} />);

  expect(screen.UNSAFE_getByType(Image).props.source.headers).toEqual({
    Authorization: 'Bearer test-token',
  });
});

test('opens the viewer at the pressed photo', async () => {
  await openViewer();

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test("closes the viewer with Android's back button", async () => {
  await openViewer();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('2 / 2')).toBeNull();
});

test('offers a retry when the full photo fails to load', async () => {
  await openViewer();

  fireEvent(screen.getByLabelText('Photo 2'), 'error', { nativeEvent: { error: '404' } });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
