import { i18n } from '@/locales/i18n';

/** "18,000원", "₩18,000" */
export function formatKrw(amount: number): string {
  return i18n.t('common.won', { amount: Math.round(amount).toLocaleString('en-US') });
}
