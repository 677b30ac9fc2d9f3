import type { IconName } from '@/components/common';
import type { Tone } from '@/constants';
import type { Schemas } from '@/services/api/client';

export const groupStyles: Record<Schemas['NotificationGroup'], { icon: IconName; tone: Tone }> = {
  lost_dog_alerts: { icon: 'megaphone', tone: 'danger' },
  lost_report_updates: { icon: 'paw', tone: 'cream' },
  comments: { icon: 'chatbubble', tone: 'primary' },
  shop: { icon: 'storefront', tone: 'primary' },
  moderation: { icon: 'shield-checkmark', tone: 'success' },
};
