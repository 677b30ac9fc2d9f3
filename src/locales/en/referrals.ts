import type { referrals as source } from '../ko/referrals';
import type { Translation } from '../translation';

export const referrals: Translation<typeof source> = {
  ownCode: 'My referral code',
  description: 'Each friend who signs up with it counts as your referral.',
  copy: 'Copy referral code',
  share: 'Share referral code',
  message:
    "Let's find places our dogs can go, on Sallang! Enter my referral code when you sign up: {{code}}\n{{link}}",
  joined: 'Joined {{date}}',
  empty: 'No friends have joined yet',
  emptyDescription: 'Send your code to a walking mate.',
  field: {
    label: 'Referral code',
    placeholder: '8 characters from a friend',
    hint: "You can't add it after signing up",
    malformed: 'A referral code has 8 letters and digits',
  },
  apiErrors: {
    invalid_referral_code: 'No such code. Check it, or leave it empty.',
    own_referral_code: "You can't use your own code",
    referral_too_late: "You've already signed up. Clear the code to continue.",
  },
};
