import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { Schemas } from '@/services/api/client';
import { buildDog, stubDogs } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { buildProfile } from '@tests/profile';
import { renderScreen } from '@tests/renderScreen';
import { pressButtons } from '@tests/userActions';

import { DogDetailScreen } from './DogDetailScreen';
import { DogsScreen } from './DogsScreen';
import { JoinCareTeamScreen } from './JoinCareTeamScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const USER_ID = buildProfile().id;
const joinedAt = '2027-01-01T00:00:00Z';
const INVITE: Schemas['InviteResponse'] = {
  id: 'invite',
  code: 'K7M2QX',
  dogId: 'koko',
  dogName: 'Koko',
  status: 'pending',
  createdAt: joinedAt,
  expiresAt: '2027-01-03T00:00:00Z',
  usedByNickname: null,
};

function renderDetail(): ReturnType<typeof renderScreen> {
  return renderScreen(DogDetailScreen, { params: { dogId: 'koko' } });
}

beforeEach(() => {
  stubDogs([buildDog({ memberCount: 2, weightKg: 4.2 })]);
  fakeApi.on('get', '/invites', { items: [], nextCursor: null });
  fakeApi.on('post', '/invites', () => {
    fakeApi.on('get', '/invites', { items: [INVITE], nextCursor: null });
    return INVITE;
  });
  fakeApi.on('delete', '/dogs/{dog_id}/members/{member_id}', null);
  fakeApi.on('get', '/dogs/{dog_id}/members', {
    items: [
      { userId: USER_ID, nickname: '코코엄마', role: 'owner', joinedAt },
      { userId: 'mina', nickname: 'Mina', role: 'carer', joinedAt },
    ],
    nextCursor: null,
  });
});

test('the list opens a dog', async () => {
  const { navigate } = await renderScreen(DogsScreen);

  await pressButtons(/4\.2 kg/);

  expect(navigate).toHaveBeenCalledWith('DogDetail', { dogId: 'koko' });
});

test('the owner makes and copies a code', async () => {
  await renderDetail();

  await pressButtons('Make an invitation code', 'Copy');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
});

test('the shared invitation holds the link', async () => {
  const { services } = await renderDetail();

  await pressButtons('Make an invitation code', 'Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('sallang://join/K7M2QX'),
  );
});

test('the owner cancels a code after confirmation', async () => {
  fakeApi.on('delete', '/invites/{invite_id}', null);
  await renderDetail();

  await pressButtons('Make an invitation code', 'Cancel invitation');
  expect(fakeApi.getRequests('delete', '/invites/{invite_id}')).toEqual([]);
  await pressButtons('Cancel invitation');

  await waitFor(() =>
    expect(fakeApi.getRequests('delete', '/invites/{invite_id}')).toHaveLength(1),
  );
});

test('the owner removes a carer', async () => {
  await renderDetail();

  await pressButtons('Manage Mina', 'Remove from team', 'Remove');

  await waitFor(() =>
    expect(fakeApi.getRequests('delete', '/dogs/{dog_id}/members/{member_id}')).toMatchObject([
      { pathParams: { member_id: 'mina' } },
    ]),
  );
});

test('after a transfer the previous owner can leave but not invite', async () => {
  fakeApi.on('put', '/dogs/{dog_id}/owner', () => {
    stubDogs([buildDog({ role: 'carer' })]);
    return null;
  });
  await renderDetail();

  await pressButtons('Manage Mina', 'Transfer ownership', 'Transfer');

  expect(await screen.findByText('Leave care team')).toBeOnTheScreen();
  expect(screen.queryByText('Make an invitation code')).toBeNull();
});

test('a carer leaves', async () => {
  stubDogs([buildDog({ role: 'carer' })]);
  const { isClosed } = await renderDetail();

  await pressButtons('Leave care team', 'Leave');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('delete', '/dogs/{dog_id}/members/{member_id}')).toMatchObject([
    { pathParams: { member_id: USER_ID } },
  ]);
});

test('the owner deletes the dog after confirmation', async () => {
  fakeApi.on('delete', '/dogs/{dog_id}', null);
  const { isClosed } = await renderDetail();

  await pressButtons('Delete dog', 'Delete');

  await waitFor(() => expect(isClosed()).toBe(true));
});

test('a removed carer is told why the dog is gone', async () => {
  stubDogs([]);
  await renderDetail();

  expect(await screen.findByText(/no longer in its care team/)).toBeOnTheScreen();
});

test("a link's code joins the team and opens the log", async () => {
  fakeApi.on('post', '/invites/accept', buildDog());
  const { navigate } = await renderScreen(JoinCareTeamScreen, { params: { code: 'k7m2qx' } });

  await pressButtons('Join');

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('Tabs', { screen: 'Log' }));
  expect(fakeApi.getRequests('post', '/invites/accept')[0]?.body).toEqual({ code: 'K7M2QX' });
});

test.each([
  [404, 'invite_not_found', /doesn't exist/],
  [409, 'invite_expired', /has expired/],
  [409, 'invite_used', /already used/],
])('joining explains %i %s', async (status, code, expectedMessage) => {
  fakeApi.fail('post', '/invites/accept', status, code);
  await renderScreen(JoinCareTeamScreen, { params: { code: 'K7M2QX' } });

  await pressButtons('Join');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
