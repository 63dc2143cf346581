import { Platform, Vibration } from 'react-native';
import type { FeedbackKind, Vibrator } from '../feedback';

/** Alternating pause and pulse durations in milliseconds. */
const ANDROID_PATTERNS: Record<FeedbackKind, number[]> = {
  valid: [0, 100],
  duplicate: [0, 150, 120, 150],
  invalid: [0, 300, 120, 300, 120, 300],
};

/** The delay before each pulse in milliseconds. A pulse always lasts about 400 ms. */
const IOS_PATTERNS: Record<FeedbackKind, number[]> = {
  valid: [0],
  duplicate: [0, 550],
  invalid: [0, 550, 550],
};

const PATTERNS = Platform.OS === 'ios' ? IOS_PATTERNS : ANDROID_PATTERNS;

export const vibrator: Vibrator = {
  playVibration(kind) {
    // iOS ignores vibrate() while an earlier pattern is playing.
    Vibration.cancel();
    Vibration.vibrate(PATTERNS[kind]);
  },
};
