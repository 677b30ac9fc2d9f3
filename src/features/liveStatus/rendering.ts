/** Draws the widgets and the live status. The screens and the background tasks both use it. */
import { readCareSnapshot } from '@/features/careLog/careSnapshot';
import { httpClient } from '@/services/api/client';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { LiveContent } from '@/services/device/liveStatus/snapshot';
import { getSession } from '@/services/session/sessionStore';

import { buildTimeline } from './snapshot';
import { findPhotoUrl, selectDog } from './statusData';
import { deleteState, loadState, saveState, type StoredState } from './storedState';
import { prepareWidgetPhoto } from './widgetPhoto';

// Operations run in sequence, so that a slow drawing cannot overwrite a sign-out's.
let lastOperation: Promise<unknown> = Promise.resolve();

function runSerially(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = Promise.allSettled([result]);
  return result;
}

/** Asks the server to push changes. After a failure, the next redraw asks again. */
async function registerStatus(
  { liveStatus }: DeviceServices,
  { dogId, coordinate }: StoredState,
  { appearance, values }: LiveContent,
): Promise<void> {
  const token = await liveStatus.getActivityToken();
  if (!coordinate || !(token || liveStatus.isNotification)) return;
  const activity = token && { ...token, appearance };
  const body = { dogId, coordinate, shownValues: values, activity };
  await Promise.allSettled([httpClient.PUT('/me/live-status', { body })]);
}

async function drawStoredData(services: DeviceServices): Promise<void> {
  const { liveStatus } = services;
  const isSignedIn = getSession() !== null;
  if (!isSignedIn) await deleteState();
  const currentTime = new Date();
  const state = await loadState();
  const careSnapshot = await readCareSnapshot(currentTime);
  const care = careSnapshot && selectDog(careSnapshot, state.dogId);
  const image = await prepareWidgetPhoto(services, care && findPhotoUrl(care));
  const { weather, areaName } = state;
  const snapshots = buildTimeline({ isSignedIn, care, weather, areaName, image }, currentTime);
  await liveStatus.publishTimeline(snapshots);

  const live = snapshots[0]?.live;
  if (state.isLiveStatusOn && live) {
    await liveStatus.showStatus(live);
    await registerStatus(services, state, live);
  } else if (care || !state.isLiveStatusOn) {
    await liveStatus.hideStatus();
  }
  liveStatus.pruneImages(image);
}

/** Saves `changes` and draws. Signed out, it deletes what is stored and draws that state. */
export function redrawWidgets(
  services: DeviceServices,
  changes?: Partial<StoredState>,
): Promise<void> {
  return runSerially(async () => {
    if (changes) await saveState(changes);
    await drawStoredData(services);
  });
}

/** For callers without a user interface. The previous content stays, and shows its age. */
export function logRedrawFailure(error: unknown): void {
  console.warn('Drawing the widgets failed.', error);
}

/** Rejects, and leaves the status off, if the system refuses to show it. */
export function startLiveStatus(services: DeviceServices): Promise<void> {
  return runSerially(async () => {
    await saveState({ isLiveStatusOn: true });
    try {
      await drawStoredData(services);
    } catch (error) {
      await saveState({ isLiveStatusOn: false });
      throw error;
    }
  });
}

export async function stopLiveStatus(services: DeviceServices): Promise<void> {
  await redrawWidgets(services, { isLiveStatusOn: false });
  // If the request fails, the registration expires within 8 hours.
  void Promise.allSettled([httpClient.DELETE('/me/live-status')]);
}
