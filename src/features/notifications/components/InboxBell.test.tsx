import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { renderComponent } from '@tests/renderScreen';

import { InboxBell } from './InboxBell';

test('announces the unread count and opens the inbox', async () => {
  fakeApi.on('get', '/notifications/unread-count', { unreadCount: 2 });
  const { navigate } = await renderComponent(<InboxBell />);

  fireEvent.press(await screen.findByRole('button', { name: 'Notifications, 2 unread' }));

  expect(navigate).toHaveBeenCalledWith('Inbox', undefined);
});
