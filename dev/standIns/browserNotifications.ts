import { colors } from '@/constants';
import { apiBaseUrl } from '@/services/api/baseUrl';
import type { NotificationService, Reminder } from '@/services/device/notifications';
import type { PermissionStatus } from '@/services/device/permissions';

type RecordedPush = { title: string; body: string; data: { path: string } };

// Set this localStorage item to 'denied' or 'granted' to preview that state.
const PERMISSION_KEY = 'dev.notificationPermission';
const TOKEN_KEY = 'dev.pushToken';
const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 8000;

const arrivalListeners = new Set<() => void>();
const tapListeners = new Set<(path: string) => void>();
let reminders: Reminder[] = [];
let receivedPushCount: number | undefined;
let isPolling = false;

function readPermission(): PermissionStatus {
  return (localStorage.getItem(PERMISSION_KEY) as PermissionStatus | null) ?? 'undetermined';
}

function getOrCreateToken(): string {
  const token = localStorage.getItem(TOKEN_KEY) ?? `browser-${crypto.randomUUID()}`;
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Draws the banner that the phone's system would show. */
function showBanner(title: string, body: string, path: string): void {
  if (readPermission() !== 'granted') return;
  const banner = document.createElement('button');
  banner.dataset.testid = 'push-banner';
  banner.style.cssText = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000;
    padding: 12px 16px; border: 0; border-radius: 18px; text-align: left; cursor: pointer;
    font: 14px/20px system-ui; color: ${colors.page}; background: ${colors.text}`;
  const heading = document.createElement('strong');
  heading.textContent = title;
  banner.append(heading, document.createElement('br'), body);
  banner.onclick = () => {
    banner.remove();
    tapListeners.forEach((listener) => listener(path));
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

async function receivePushes(): Promise<void> {
  const response = await fetch(`${apiBaseUrl}/dev/push-messages?token=${getOrCreateToken()}`);
  const { items } = (await response.json()) as { items: RecordedPush[] };
  for (const { title, body, data } of items.slice(receivedPushCount ?? items.length)) {
    showBanner(title, body, data.path);
    arrivalListeners.forEach((listener) => listener());
  }
  receivedPushCount = items.length;
}

function showDueReminders(): void {
  const dueReminders = reminders.filter(({ scheduledAt }) => scheduledAt <= new Date());
  reminders = reminders.filter((reminder) => !dueReminders.includes(reminder));
  dueReminders.forEach(({ title, body, path }) => showBanner(title, body, path));
}

async function pollInbox(): Promise<void> {
  showDueReminders();
  // The next poll repeats a failed request.
  if (navigator.onLine) await Promise.allSettled([receivePushes()]);
  setTimeout(() => void pollInbox(), POLL_INTERVAL_MS);
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows the messages that the dev server's fake push sender recorded for this browser. */
export const browserNotifications: NotificationService = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return readPermission();
  },
  async configure() {
    if (isPolling) return;
    isPolling = true;
    await pollInbox();
  },
  getPushToken: async () => ({ token: getOrCreateToken(), platform: 'ios' }),
  subscribeToArrivals: (listener) => addListener(arrivalListeners, listener),
  subscribeToTaps: (listener) => addListener(tapListeners, listener),
  async replaceReminders(newReminders) {
    reminders = newReminders.filter(({ scheduledAt }) => scheduledAt > new Date());
  },
  async dismissAll() {
    document.querySelectorAll('[data-testid="push-banner"]').forEach((banner) => banner.remove());
  },
};
