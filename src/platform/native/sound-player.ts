import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { FeedbackKind, SoundPlayer } from '../feedback';

/** Loads the sounds in advance, so that the first scan plays without delay. */
export function createSoundPlayer(): SoundPlayer {
  if (Platform.OS === 'ios') {
    // Mixes with other apps' audio, which is the default on Android.
    Sound.setCategory('Ambient');
  }
  const sounds: Record<FeedbackKind, Sound> = {
    valid: new Sound('scan_valid.wav', Sound.MAIN_BUNDLE),
    duplicate: new Sound('scan_duplicate.wav', Sound.MAIN_BUNDLE),
    invalid: new Sound('scan_invalid.wav', Sound.MAIN_BUNDLE),
  };

  return {
    playSound(kind) {
      // play() does not restart a sound that is still playing.
      sounds[kind].stop(() => sounds[kind].play());
    },
  };
}
