import { act, screen } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import type { ComponentType } from 'react';
import { Linking } from 'react-native';

import { PostScreen } from '@/features/feed/screens/PostScreen';
import { installBackButton } from '@tests/androidBack';
import { fakeApi } from '@tests/fakeApi';
import { renderApp } from '@tests/renderApp';
import { pressControl } from '@tests/userActions';

import { rootStack } from './rootStack';

type LinkedRoute = { screen: ComponentType<object>; linking: string };

const stackLinks = (Object.values(rootStack.config.screens) as Partial<LinkedRoute>[])
  .filter((route): route is LinkedRoute => route.linking !== undefined)
  .map((route) => [route.linking.replace(/:\w+\??/g, 'ABC234'), route.screen] as const);

async function launchApp(path: string, isSignedIn = true): Promise<void> {
  jest.mocked(getLinkingURL).mockReturnValueOnce(`sallang://${path}`);
  await renderApp({ isSignedIn });
}

async function receiveLink(path: string): Promise<void> {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url: `sallang://${path}` })));
}

function findSelectedTab(name: string): Promise<unknown> {
  return screen.findByRole('tab', { name, selected: true });
}

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockClear();
  fakeApi.on('post', '/auth/session', { token: 'new-token' });
});

describe.each(stackLinks)('a cold start from sallang://%s', (path, Screen) => {
  test('has a back button that leads to the map', async () => {
    await launchApp(path);

    await pressControl('Back');

    expect(await findSelectedTab('Map')).toBeOnTheScreen();
  });

  test('opens its screen after sign-in', async () => {
    await launchApp(path, false);

    await pressControl('Get started');

    await screen.findByRole('button', { name: 'Back' });
    expect(screen.UNSAFE_queryAllByType(Screen)).toHaveLength(1);
  });
});

test.each([
  ['map', 'Map'],
  ['feed', 'Feed'],
  ['log', 'Log'],
  ['ranking', 'Ranking'],
  ['my', 'My'],
  ['referral/7KQ2M9XA', 'Map'],
  ['unknown-screen', 'Map'],
  ['places/%E0', 'Map'],
])('a cold start from sallang://%s selects the tab %s', async (path, expectedTab) => {
  await launchApp(path);

  expect(await findSelectedTab(expectedTab)).toBeOnTheScreen();
});

test.each(['privacy', 'my'])(
  "Android's back button leads from sallang://%s to the map",
  async (path) => {
    const pressBack = installBackButton();
    await launchApp(path);
    await screen.findAllByRole('heading');

    await act(async () => pressBack());

    expect(await findSelectedTab('Map')).toBeOnTheScreen();
  },
);

test('a link is not kept for the next launch', async () => {
  jest.mocked(clearInitialURL).mockClear();

  await launchApp('privacy');

  expect(clearInitialURL).toHaveBeenCalled();
});

test('a link that arrives on the sign-in screen opens after sign-in', async () => {
  await renderApp({ isSignedIn: false });
  await screen.findByRole('button', { name: 'Get started' });
  await receiveLink('my');

  await pressControl('Get started');

  expect(await findSelectedTab('My')).toBeOnTheScreen();
});

test("a widget's link closes the screens above the tabs", async () => {
  await launchApp('privacy');
  await screen.findByRole('button', { name: 'Back' });

  await receiveLink('log');

  expect(screen.queryByText('Who sees what', { includeHiddenElements: true })).toBeNull();
});

test('a link to another post keeps the open post below it', async () => {
  await launchApp('posts/first');
  await screen.findByRole('button', { name: 'Back' });

  await receiveLink('posts/second');

  const postIds = screen
    .UNSAFE_getAllByType(PostScreen)
    .map(({ props }) => props.route.params.postId);
  expect(postIds).toEqual(['first', 'second']);
});

test('a link closes the sheet of the screen that it covers', async () => {
  await launchApp('my');
  await pressControl(/Language/);

  await receiveLink('privacy');

  expect(screen.queryByRole('button', { name: '한국어' })).toBeNull();
});
