import { getLanguage, i18n } from '@/locales/i18n';
import { formatRelativeTime } from '@/utils/seoulTime';

import type { Comment, Post } from './queries';

export function getAuthorName(content: Post | Comment): string {
  return content.authorNickname ?? i18n.t('common.deletedUser');
}

export function getAreaName(post: Post): string {
  return getLanguage() === 'ko' ? post.area : post.areaEn;
}

/** "12분 전", "12분 전 (수정됨)" */
export function formatContentAge(content: Post | Comment, currentTime: Date): string {
  const age = formatRelativeTime(content.createdAt, currentTime);
  return content.editedAt ? i18n.t('feed.edited', { age }) : age;
}
