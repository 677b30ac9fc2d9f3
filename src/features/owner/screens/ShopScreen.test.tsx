import { screen, waitFor } from '@testing-library/react-native';

import { installBackButton } from '@tests/androidBack';
import { fakeApi } from '@tests/fakeApi';
import { buildShop, buildWeeklyReport, serveShops } from '@tests/ownerFixtures';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import type { Shop } from '../queries';
import { ShopScreen } from './ShopScreen';

const REPORT_ROUTE = '/shops/{place_id}/report';

function renderShop(shop: Shop, params = {}): ReturnType<typeof renderScreen> {
  serveShops(shop);
  fakeApi.on('get', REPORT_ROUTE, buildWeeklyReport());
  return renderScreen(ShopScreen, { params: { placeId: 'place-1', ...params } });
}

test('a pending claim offers no management', async () => {
  await renderShop(buildShop({ status: 'pending' }));

  expect(await screen.findByText('We are checking your document')).toBeOnTheScreen();
  expect(screen.queryByText('Edit shop')).toBeNull();
});

test.each(['rejected', 'revoked'] as const)(
  'a %s claim shows its reason and can be sent again',
  async (status) => {
    const { navigate } = await renderShop(buildShop({ status, reason: 'Not legible' }));

    await pressControl('Claim again');

    expect(screen.getByText('Not legible')).toBeOnTheScreen();
    expect(navigate).toHaveBeenCalledWith('ClaimShop', { placeId: 'place-1' });
  },
);

test('the unanswered reviews lead to the review list', async () => {
  const { navigate } = await renderShop(buildShop());

  await pressControl(/2 reviews await a reply/);

  expect(navigate).toHaveBeenCalledWith('ShopReviews', { placeId: 'place-1' });
});

test("the server's highest unanswered count reads as a minimum", async () => {
  await renderShop({ ...buildShop(), unansweredReviewCount: 100 });

  expect(await screen.findByText('100 or more reviews await a reply')).toBeOnTheScreen();
});

test('a closed shop cannot be edited', async () => {
  await renderShop(buildShop({}, { status: 'closed' }));

  expect(await screen.findByText(/marked as closed/)).toBeOnTheScreen();
  expect(screen.queryByText('Edit shop')).toBeNull();
});

test.each([
  'Views 280, 80 more than the week before',
  'Visits 1, 3 fewer than the week before',
  'Reviews 0, the same as the week before',
])('the report says: %s', async (name) => {
  await renderShop(buildShop());

  expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
});

test('the bars are proportional to the daily counts', async () => {
  await renderShop(buildShop());

  const heights = (await screen.findAllByTestId('bar')).map((bar) => Number(bar.props.height));

  expect(heights[5]).toBeCloseTo(heights[2]! * 2);
});

test('choosing a metric redraws the chart, without bars for zero', async () => {
  await renderShop(buildShop());

  await pressControl(/^Visits/, 'radio');

  expect(screen.getByLabelText('Wed, Jan 13, Visits 1')).toBeOnTheScreen();
  expect(screen.getAllByTestId('bar')).toHaveLength(1);
});

test('last week is the week that ended on Sunday', async () => {
  await renderShop(buildShop());
  await screen.findAllByTestId('bar');

  await pressControl('Last week', 'tab');

  await waitFor(() => expect(fakeApi.getRequests('get', REPORT_ROUTE)).toHaveLength(2));
  const endDate = fakeApi.getRequests('get', REPORT_ROUTE)[1]?.query.endDate;
  expect(new Date(`${endDate}T00:00Z`).getUTCDay()).toBe(0);
});

test('withdrawing asks first, then closes the dashboard', async () => {
  fakeApi.on('delete', '/owner-claims/{claim_id}', null);
  const { isClosed } = await renderShop(buildShop({ status: 'pending' }));
  await pressControl('Shop options');
  await pressControl('Withdraw claim');
  expect(fakeApi.getRequests('delete', '/owner-claims/{claim_id}')).toHaveLength(0);

  await pressControl('Withdraw');

  await waitFor(() => expect(isClosed()).toBe(true));
});

test("Android's back button closes the menu and keeps the screen", async () => {
  const pressBackButton = installBackButton();
  const { isClosed } = await renderShop(buildShop());
  await pressControl('Shop options');
  await screen.findByText('Stop managing this shop');

  pressBackButton();

  await waitFor(() => expect(screen.queryByText('Stop managing this shop')).toBeNull());
  expect(isClosed()).toBe(false);
});

test('a link to a shop that the user has not claimed says so', async () => {
  await renderShop(buildShop(), { placeId: 'another-place' });

  expect(await screen.findByText("This isn't one of your shops")).toBeOnTheScreen();
});
