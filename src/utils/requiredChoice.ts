import { i18n } from '@/locales/i18n';

/** The zod parameters of a choice field that has no default. */
export const requiredChoice = { error: (): string => i18n.t('common.validation.chooseOne') };
