import type { ReactElement } from 'react';

export type OnboardingStepProps = {
  /** The progress indicator, to pass as the screen's `title`. */
  progress: ReactElement;
  /** The deep link that opened the app, if any. */
  pendingUrl?: string | null;
  /** Advances to the next step, after saving or skipping. */
  onComplete: () => void;
};
