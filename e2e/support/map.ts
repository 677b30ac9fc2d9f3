import { expect, type Locator, type Page } from '@playwright/test';

/** The id of an invented place of the dev seed, by its number in server/dev/sample/demo_places.py. */
const getDemoPlaceId = (number: number): string =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const demoPlaceIds = {
  /** 마루 카페: 11:00–21:00, with a break from 15:00 to 17:00. */
  cafe: getDemoPlaceId(1),
  restaurant: getDemoPlaceId(3),
  lodging: getDemoPlaceId(4),
  pharmacy: getDemoPlaceId(6),
  pendingCafe: getDemoPlaceId(9),
  approximateCafe: getDemoPlaceId(11),
};

/** Drags the map by an offset in points, and holds before releasing so that it does not coast. */
export async function panMap(page: Page, offsetX: number, offsetY: number): Promise<void> {
  const start = { x: 160, y: 300 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offsetX, start.y + offsetY, { steps: 8 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

export function getCafeMarker(page: Page): Locator {
  return page.getByRole('button', { name: /^마루 카페,/ });
}

/** On a 320 pt screen the café's marker starts under the filters, so the map is dragged first. */
export async function openCafePopup(page: Page): Promise<void> {
  await expect(getCafeMarker(page)).toBeInViewport();
  await panMap(page, 0, 60);
  await getCafeMarker(page).click();
}
