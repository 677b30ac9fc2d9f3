import type { auth as source } from '../ko/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  profileError: "Couldn't load your profile",
  onboardingProgress: 'Step {{step}} of {{total}}',
  signIn: {
    tagline: 'Places your dog can go, without phoning ahead',
    start: 'Get started',
    recover: 'Use a recovery code',
    consent: 'By continuing, you agree to the',
  },
  nickname: {
    title: 'What should we call you?',
    description: 'This name appears on your reviews, posts and care log entries.',
    label: 'Nickname',
    placeholder: "e.g. Koko's mum",
    hint: '2–12 characters. Change it any time.',
    edit: 'Edit nickname',
  },
  recoveryCode: {
    title: 'Recovery code',
    heading: 'New phone,\nsame account',
    description:
      'Sallang has no password. If you change or lose your phone, a recovery code is the only way back in.',
    replacementNotice: 'Getting a new code cancels your previous one.',
    issue: 'Get a recovery code',
    issuedTitle: 'Keep it somewhere safe',
    issuedDescription: 'This code is shown only once. Keep a copy outside this phone.',
    warning: 'Anyone who has this code can use your account.',
    confirm: "I've saved it",
  },
  recovery: {
    title: 'Recover account',
    heading: 'Enter your recovery code',
    description: 'Your account moves to this phone, and your old phone is signed out.',
    hint: "Capitals and hyphens don't matter",
    submit: 'Recover account',
    successTitle: 'Welcome back',
    successDescription: 'The code you used has expired. Save this new one in its place.',
  },
  signOut: {
    title: 'Sign out',
    heading: 'Get a recovery code before you sign out',
    submit: "I've saved it, sign out",
    confirmTitle: 'Sign out?',
    confirmMessage: "Without the recovery code you can't return to this account.",
  },
  apiErrors: {
    nickname_taken: 'That nickname is taken',
    invalid_recovery_code: 'That code is wrong or was already used',
  },
};
