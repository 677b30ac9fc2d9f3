import type { Page } from '@playwright/test';

import {
  createUser,
  expect,
  failRequests,
  openApp,
  pickDateTime,
  setOffline,
  stallRequests,
  test,
  type TestUser,
} from '../support';
import { addCarer, createDog, pickLibraryPhoto } from '../support/care';

const getInstant = (time: string): string => `2027-01-13T${time}:00+09:00`;

function getButton(page: Page, name: string): ReturnType<Page['getByRole']> {
  return page.getByRole('button', { name, exact: true });
}

/** Two dogs, two members, a morning of entries, one given dose and one open slot. */
async function createHousehold(user: TestUser): Promise<{ giveOpenDose: () => Promise<unknown> }> {
  const carer = await createUser();
  const kokoId = await createDog(user, { name: '코코', weightKg: 4.2, breed: '말티즈' });
  const rubyId = await createDog(user, { name: '루비', weightKg: 27 });
  for (const dogId of [kokoId, rubyId]) await addCarer(user, carer, dogId);
  const entries = [
    [user, kokoId, 'meal', '08:00', '사료 60g'],
    [carer, rubyId, 'note', '09:30', '왼쪽 귀를 자꾸 긁어요. 저녁에도 봐 주세요.'],
    [carer, rubyId, 'poop', '10:52', null],
    [user, kokoId, 'pee', '11:40', null],
  ] as const;
  for (const [author, dogId, type, time, value] of entries) {
    await author.api.POST('/log', { body: { dogId, type, value, at: getInstant(time) } });
  }
  const supplement = await user.api.POST('/medications', {
    body: { dogId: kokoId, name: '관절 영양제', dose: '1알', times: ['08:00'] },
  });
  const tablet = await user.api.POST('/medications', {
    body: { dogId: rubyId, name: '심장사상충약', times: ['19:00'], intervalUnit: 'month' },
  });
  const giveDose = (medicationId: string, slotTime: string, time: string): Promise<unknown> =>
    carer.api.POST('/doses', {
      body: { medicationId, scheduledAt: getInstant(slotTime), at: getInstant(time) },
    });
  await giveDose(supplement.data!.id, '08:00', '08:05');
  return { giveOpenDose: () => giveDose(tablet.data!.id, '19:00', '11:59') };
}

test.beforeEach(({ setClock }) => setClock(getInstant('12:00')));

test('log', async ({ page, user, t, capture }) => {
  await createHousehold(user);
  await openApp(page, user, '/log');
  await expect(page.getByTestId('log-entry')).toHaveCount(4);
  await capture('log');

  await getButton(page, t('careLog.title', { names: '코코·루비' })).click();
  await capture('log-switcher');

  await page.getByRole('radio', { name: '코코' }).click();
  await setOffline(page);
  await getButton(
    page,
    t('careLog.addFor', { name: '코코', type: t('careLog.types.poop') }),
  ).click();
  await capture('log-one-dog-offline');

  await setOffline(page, false);
  await getButton(page, t('careLog.days.choose')).click();
  await pickDateTime(page, '2027-01-12');
  await expect(page.getByText(t('careLog.empty.past'))).toBeVisible();
  await capture('log-past-day');
});

test('entry editor and timeline', async ({ page, user, t, capture }) => {
  await createHousehold(user);
  await openApp(page, user, '/log');
  await getButton(page, t('careLog.shortcuts.walk')).click();
  await capture('log-entry-walk');

  await getButton(page, t('common.save')).click();
  await getButton(page, t('careLog.shortcuts.photo')).click();
  await pickLibraryPhoto(page, t('media.sources.library'));
  await capture('log-entry-photo');

  await getButton(page, t('common.save')).click();
  await page.getByTestId('log-entry').last().scrollIntoViewIfNeeded();
  await capture('log-timeline');
});

test('double dose', async ({ page, user, t, capture }) => {
  const { giveOpenDose } = await createHousehold(user);
  await openApp(page, user, '/log');
  const title = '심장사상충약 · 루비';
  const giveButton = getButton(page, t('medications.giveLabel', { title, time: '19:00' }));
  await expect(giveButton).toBeVisible();
  await giveOpenDose();
  await giveButton.click();
  await page.getByTestId('dose-conflict').scrollIntoViewIfNeeded();
  await capture('log-dose-conflict');

  await getButton(page, t('medications.duplicate.confirm')).click();
  await page.getByText(t('medications.doubleDose', { count: 2 })).scrollIntoViewIfNeeded();
  await capture('log-double-dose');
});

test('rejected entry', async ({ page, user, t, capture }) => {
  const dogId = await createDog(user, { name: '코코' });
  await openApp(page, user, '/log');
  await expect(page.getByText(t('careLog.empty.today'))).toBeVisible();
  await capture('log-empty');

  await user.api.DELETE('/dogs/{dog_id}', { params: { path: { dog_id: dogId } } });
  await getButton(
    page,
    t('careLog.addFor', { name: '코코', type: t('careLog.types.pee') }),
  ).click();
  await getButton(page, t('careLog.failures.review')).click();
  await capture('log-failed');
});

test('log states', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/log');
  await expect(page.getByText(t('dogs.empty.title'))).toBeVisible();
  await capture('log-no-dogs');

  await stallRequests(page, '/dogs');
  await openApp(page, user, '/log');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('log-loading');

  await failRequests(page, '/dogs');
  await openApp(page, user, '/log');
  await expect(page.getByText(t('dogs.loadFailed'))).toBeVisible();
  await capture('log-error');
});

test('medications', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/medications');
  await expect(page.getByText(t('medications.empty.title'))).toBeVisible();
  await capture('medications-empty');

  await createHousehold(user);
  await openApp(page, user, '/medications');
  const supplementCard = page.getByRole('button', { name: /관절 영양제/ });
  await expect(supplementCard).toBeVisible();
  await capture('medications');

  await supplementCard.click();
  await capture('medication-detail');

  await getButton(page, t('medications.edit')).click();
  await capture('medication-editor');
});
