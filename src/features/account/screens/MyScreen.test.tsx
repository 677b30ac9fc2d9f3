import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '@tests/renderScreen';

import { MyScreen } from './MyScreen';

test.each([
  [/코코엄마/, 'EditNickname'],
  [/Photo cards/, 'PhotoCards'],
  [/Dogs and care team/, 'Dogs'],
  [/Saved/, 'SavedPlaces'],
  [/My posts/, 'MyPosts'],
  [/My shop/, 'Shops'],
  [/My neighbourhood/, 'HomeArea'],
  [/Notification/, 'NotificationSettings'],
  [/Blocked/, 'BlockedUsers'],
  [/Terms/, 'Terms'],
  [/Privacy/, 'Privacy'],
  [/My places/, 'MyPlaces'],
  [/My reviews/, 'MyReviews'],
  [/Invitations sent/, 'SentInvitations'],
  [/Data sources/, 'Attribution'],
  [/Contact/, 'Contact'],
  [/Delete account/, 'DeleteAccount'],
  [/Recovery code/, 'RecoveryCode'],
  [/Sign out/, 'SignOut'],
])('the row %s opens %s', async (name, expectedRoute) => {
  const { navigate } = await renderScreen(MyScreen);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(navigate).toHaveBeenCalledWith(expectedRoute, undefined);
});

test('choosing a language translates the screen', async () => {
  await renderScreen(MyScreen);
  fireEvent.press(screen.getByRole('button', { name: /Language/ }));

  await fireEventAsync.press(screen.getByRole('button', { name: '한국어' }));

  expect(await screen.findByRole('heading', { name: '마이' })).toBeOnTheScreen();
});
