import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Shop, WeeklyReport } from '@/features/owner/queries';

import { fakeApi } from './fakeApi';
import { buildPlaceSummary } from './places';
import { pressControl } from './userActions';

export const DOCUMENT_URL = '/media/private/document.jpg';

export function buildShop(
  claim: Partial<Shop['claim']> = {},
  place: Partial<Shop['place']> = {},
): Shop {
  const status = claim.status ?? 'approved';
  return {
    place: buildPlaceSummary({ isOwnerVerified: status === 'approved', ...place }),
    claim: {
      id: 'claim-1',
      placeId: 'place-1',
      status,
      reason: null,
      createdAt: '2027-01-04T03:00:00Z',
      decidedAt: null,
      ...claim,
    },
    unansweredReviewCount: 2,
  };
}

export function serveShops(...shops: Shop[]): void {
  fakeApi.on('get', '/me/shops', { items: shops, nextCursor: null });
}

/** January 7 to 13 has 10, 20, ... 70 views, one visit on the last day, and no review. */
export function buildWeeklyReport(): WeeklyReport {
  return {
    days: ['07', '08', '09', '10', '11', '12', '13'].map((day, index) => ({
      day: `2027-01-${day}`,
      viewCount: (index + 1) * 10,
      visitCount: day === '13' ? 1 : 0,
      reviewCount: 0,
    })),
    totals: { viewCount: 280, visitCount: 1, reviewCount: 0 },
    previousTotals: { viewCount: 200, visitCount: 4, reviewCount: 0 },
  };
}

/** Fills the first photo field, which is the document in both claim forms. */
export async function addDocument(): Promise<void> {
  fakeApi.on('post', '/media', { url: DOCUMENT_URL });
  const [addButton] = await screen.findAllByRole('button', { name: 'Add photo' });
  await act(async () => void fireEvent.press(addButton!));
  await pressControl('Choose from library');
  await waitFor(() => expect(screen.queryByText(/Uploading/)).toBeNull());
}
