import duplicateSoundUrl from '../../../android/app/src/main/res/raw/scan_duplicate.wav';
import invalidSoundUrl from '../../../android/app/src/main/res/raw/scan_invalid.wav';
import validSoundUrl from '../../../android/app/src/main/res/raw/scan_valid.wav';
import type {
  FeedbackKind,
  SoundPlayer,
  Vibrator,
} from '../../../src/platform/feedback';
import { logMessage } from '../simulated-device';

const SOUND_URLS: Record<FeedbackKind, string> = {
  valid: validSoundUrl,
  duplicate: duplicateSoundUrl,
  invalid: invalidSoundUrl,
};

export const vibrator: Vibrator = {
  playVibration: kind => logMessage(`Vibration: ${kind}`),
};

export const soundPlayer: SoundPlayer = {
  playSound(kind) {
    logMessage(`Sound: ${kind}`);
    new Audio(SOUND_URLS[kind])
      .play()
      .catch(error => logMessage(`Cannot play the sound: ${error}`));
  },
};
