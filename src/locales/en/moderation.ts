import type { moderation as source } from '../ko/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof source> = {
  menuTitles: {
    post: 'Post options',
    comment: 'Comment options',
    review: 'Review options',
    one_liner: 'One-liner options',
    lost_report: 'Lost-dog report options',
    sighting: 'Sighting options',
  },
  flag: 'Report',
  reasonTitle: "What's the problem?",
  reasons: {
    spam: 'Advertising or spam',
    abuse: 'Abusive or hateful',
    false_information: 'Not true',
    personal_information: 'Reveals personal information',
    prohibited_trade: 'Trades an animal or medicine',
    other: 'Something else',
  },
  flagged: 'Reported. A moderator will take a look',
  block: 'Block',
  blockAuthor: 'Block this user',
  blockTitle: 'Block {{name}}?',
  blockMessage: "You won't see their posts, comments or reviews. They won't be told.",
  blocked: 'Blocked. You can undo this in My',
  blockedUsers: 'Blocked users',
  noBlockedUsers: "You haven't blocked anyone",
  noBlockedUsersHint: 'You can block someone from the menu of their post or comment.',
  unblock: 'Unblock',
  unblockName: 'Unblock {{name}}',
  apiErrors: { own_content: 'You wrote this yourself' },
};
