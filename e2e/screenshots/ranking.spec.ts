import {
  expect,
  failRequests,
  getDemoUser,
  openApp,
  setOffline,
  stallRequests,
  stubResponses,
  test,
} from '../support';

test('ranking', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser(), '/ranking');
  await expect(page.getByTestId('own-standing')).toBeVisible();
  await capture('ranking');

  await page.getByRole('tab', { name: t('ranking.boards.invites.name') }).click();
  await capture('ranking-invites');

  await page.getByRole('tab', { name: t('ranking.boards.footprints.name') }).click();
  await page.getByLabel(t('ranking.rank', { rank: 50 })).scrollIntoViewIfNeeded();
  await setOffline(page);
  await capture('ranking-offline');
});

test('ranking phases', async ({ page, user, setClock, capture }) => {
  const { data } = await user.api.GET('/ranking');
  const { startsAt, endsAt } = data!.event!;
  const times = {
    unranked: startsAt,
    upcoming: new Date(Date.parse(startsAt) - 1e8).toISOString(),
    ended: endsAt,
  };
  for (const [name, time] of Object.entries(times)) {
    await setClock(time);
    await openApp(page, user, '/ranking');
    await expect(page.getByRole('heading')).toHaveCount(2);
    await capture(`ranking-${name}`);
  }
});

test('ranking states', async ({ page, user, t, capture }) => {
  const { data } = await user.api.GET('/ranking');
  await stubResponses(page, '/ranking', { ...data, event: null, leaders: [] });
  await openApp(page, user, '/ranking');
  await expect(page.getByTestId('referral-code')).toBeVisible();
  await capture('ranking-no-event');

  const leaders = [{ rank: 1, points: 1234, nickname: '가나다라마바사아자차카타' }];
  await stubResponses(page, '/ranking', {
    ...data,
    leaders,
    ownStanding: { rank: 98765, points: 1 },
  });
  await openApp(page, user, '/ranking');
  await expect(page.getByTestId('own-standing')).toBeVisible();
  await capture('ranking-one-leader');

  await stallRequests(page, '/ranking');
  await openApp(page, user, '/ranking');
  await expect(page.getByRole('tab', { name: t('common.tabs.my') })).toBeVisible();
  await capture('ranking-loading');

  await failRequests(page, '/ranking');
  await openApp(page, user, '/ranking');
  await expect(page.getByText(t('ranking.loadFailed'))).toBeVisible();
  await capture('ranking-error');
});
