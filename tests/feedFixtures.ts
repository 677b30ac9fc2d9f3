import type { Comment, Post } from '@/features/feed/queries';

const AUTHORED_FIELDS = {
  authorId: 'author-1',
  authorNickname: '두부아빠',
  isAuthor: false,
  createdAt: '2027-01-13T03:00:00Z',
  editedAt: null,
};

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    ...AUTHORED_FIELDS,
    id: 'post-1',
    category: 'news',
    area: '성수동1가',
    areaEn: 'Seongsu-dong 1-ga',
    text: '산책로가 공사 중이에요',
    photoUrls: [],
    priceKrw: null,
    isSold: false,
    commentCount: 0,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return { ...AUTHORED_FIELDS, id: 'comment-1', postId: 'post-1', text: '고마워요', ...overrides };
}
