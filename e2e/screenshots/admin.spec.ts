import { getDemoUser, test } from '../support';
import { decideWithReason, openAdminBrowser, signInAsModerator } from '../support/admin';
import { createPlace } from '../support/contributions';
import { settings } from '../support/settings';

const MARU_CAFE_PATH = 'places/00000000-0000-4000-8000-000000000001';
const BUSAN_MARU_CAFE_ID = '00000000-0000-4000-8000-000000000002';

const PAGE_PATHS = {
  overview: '',
  'pending-places': 'queues/pending-places',
  'suspect-places': 'queues/suspect-places',
  'error-reports': 'queues/error-reports',
  'owner-claims': 'queues/owner-claims',
  'flagged-content': 'queues/flagged-content',
  'delisted-places': 'queues/delisted-places',
  'hidden-content': 'hidden-content',
  places: 'places?query=마루',
  'places-empty': 'places?query=없는장소',
  place: MARU_CAFE_PATH,
  merge: `${MARU_CAFE_PATH}/merge/${BUSAN_MARU_CAFE_ID}`,
  users: 'users?query=마',
  'users-empty': 'users',
  imports: 'imports',
  'audit-log': 'audit-log',
  error: 'unknown',
};
const NARROW_PAGE_NAMES = ['error-reports', 'owner-claims', 'audit-log'] as const;

test('admin pages', async ({ browser, user, viewport, capture }) => {
  const page = await openAdminBrowser(browser);
  await signInAsModerator(page, 'a wrong password');
  await capture('admin-sign-in', page);
  await signInAsModerator(page);

  const placeId = await createPlace();
  const { data: tip } = await user.api.POST('/oneliners', {
    body: { placeId, text: '강아지 간식 반값! 연락 주세요' },
  });
  const owner = await getDemoUser('owner');
  await owner.api.POST('/flags', {
    body: { contentType: 'one_liner', contentId: tip!.id, reason: 'spam' },
  });
  await user.api.POST('/reviews', {
    body: {
      placeId,
      rating: 1,
      dogSize: 'small',
      space: 'indoor',
      leashRequired: true,
      text: '여기보다 저희 가게가 더 싸요. 연락 주세요.',
    },
  });
  await page.goto('/admin/queues/flagged-content');
  await decideWithReason(page.getByRole('article').filter({ hasText: tip!.text }), '광고예요.');
  await page.locator('summary').first().click();
  await capture('admin-reason-form', page);

  for (const [name, path] of Object.entries({ ...PAGE_PATHS, user: `users/${owner.id}` })) {
    await page.goto(`/admin/${path}`);
    await capture(`admin-${name}`, page);
  }

  await page.goto(`/admin/users/${user.id}`);
  await decideWithReason(page.getByRole('main'), '광고를 반복해서 올렸어요.');
  await capture('admin-user-suspended', page);

  await page.setViewportSize(viewport!);
  for (const name of NARROW_PAGE_NAMES) {
    await page.goto(`/admin/${PAGE_PATHS[name]}`);
    await capture(`admin-narrow-${name}`, page);
  }
  await page.context().close();
});

test('legal pages', async ({ page, locale, capture }) => {
  for (const name of ['terms', 'privacy']) {
    await page.goto(`${settings.apiUrl}/${name}?language=${locale}`);
    await capture(`web-${name}`);
  }
});
