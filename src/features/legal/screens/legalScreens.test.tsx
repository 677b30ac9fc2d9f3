import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { AttributionScreen } from './AttributionScreen';
import { ContactScreen } from './ContactScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { TermsScreen } from './TermsScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

beforeEach(() => {
  fakeApi.on('get', '/operator', { name: 'Tail Inc.', contactEmail: 'help@example.org' });
});

test.each([TermsScreen, PrivacyScreen])('%p names the operator', async (Screen) => {
  await renderScreen(Screen);

  expect(await screen.findByText('Operated by Tail Inc.')).toBeOnTheScreen();
});

test('contact opens an email to the operator', async () => {
  await renderScreen(ContactScreen);

  await pressControl('Write an email');

  expect(openUrl).toHaveBeenLastCalledWith('mailto:help@example.org?subject=Sallang%20enquiry');
});

test('contact copies the address when there is no mail app', async () => {
  openUrl.mockRejectedValueOnce(new Error('No handler'));
  await renderScreen(ContactScreen);

  await pressControl('Write an email');

  await screen.findByText(/No mail app found/);
  expect(setStringAsync).toHaveBeenCalledWith('help@example.org');
});

test('contact says when the operator has set no address', async () => {
  fakeApi.on('get', '/operator', { name: null, contactEmail: null });

  await renderScreen(ContactScreen);

  expect(await screen.findByText(/hasn't published a contact address/)).toBeOnTheScreen();
});

test('a data source opens its page', async () => {
  await renderScreen(AttributionScreen);

  await pressControl(/OpenStreetMap/);

  expect(openUrl).toHaveBeenLastCalledWith('https://www.openstreetmap.org/copyright');
});
