export type FeedbackKind = 'valid' | 'duplicate' | 'invalid';

export interface Vibrator {
  playVibration(kind: FeedbackKind): void;
}

export interface SoundPlayer {
  playSound(kind: FeedbackKind): void;
}
