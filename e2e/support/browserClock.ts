import type { BrowserContext } from '@playwright/test';

/** Runs in the page. A later call replaces the offset of an earlier one. */
function offsetDate(offsetMs: number): void {
  const scope = globalThis as { NativeDate?: DateConstructor };
  const NativeDate = (scope.NativeDate ??= Date);
  const getCurrentTime = (): number => NativeDate.now() + offsetMs;
  globalThis.Date = new Proxy(NativeDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getCurrentTime()], newTarget),
    get: (target, key) => (key === 'now' ? getCurrentTime : Reflect.get(target, key)),
  });
}

/**
 * Sets the time of the open and future pages of `context`; the clock keeps running.
 * Playwright's own clock breaks subclasses of Date, so UTCDate would read local time.
 */
export async function setBrowserClock(context: BrowserContext, isoTime: string): Promise<void> {
  const offsetMs = Date.parse(isoTime) - Date.now();
  await context.addInitScript(offsetDate, offsetMs);
  await Promise.all(context.pages().map((page) => page.evaluate(offsetDate, offsetMs)));
}
