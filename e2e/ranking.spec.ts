import { createNickname, expect, openApp, test } from './support';
import { createDog } from './support/care';
import { demoPlaceIds } from './support/map';

test('a friend who signs up through the referral link counts as an invite', async ({
  page,
  otherPage,
  user,
}) => {
  await openApp(page, user, '/ranking');
  await page.getByRole('tab', { name: 'Inviters' }).click();
  const code = await page.getByTestId('referral-code').innerText();

  await otherPage.goto(`/referral/${code}`);
  await otherPage.getByRole('button', { name: 'Get started' }).click();
  await otherPage.getByRole('textbox', { name: 'Nickname' }).fill(createNickname());
  await otherPage.getByRole('button', { name: 'Next' }).click();
  await expect(otherPage.getByRole('button', { name: 'Get a recovery code' })).toBeVisible();

  await openApp(page, user, '/ranking');
  await page.getByRole('tab', { name: 'Inviters' }).click();
  await expect(page.getByTestId('own-standing')).toContainText('1 invite');
});

test('a visit after the end changes no rank', async ({ page, user, setClock }) => {
  const visit = { dogId: await createDog(user), placeId: demoPlaceIds.cafe };
  await user.api.POST('/visits', { body: visit });
  const { data: finalRanking } = await user.api.GET('/ranking');
  await setClock(finalRanking!.event!.endsAt);

  await user.api.POST('/visits', { body: visit });
  await openApp(page, user, '/ranking');

  await expect(page.getByRole('heading', { name: 'Final results' })).toBeVisible();
  const expectedLabel = `Rank ${finalRanking!.ownStanding!.rank} · ${user.nickname} (me) · 1 footprint`;
  await expect(page.getByTestId('own-standing').getByLabel(expectedLabel)).toBeVisible();
});
