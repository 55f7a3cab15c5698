import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import type { Chime } from './chime.ts';

export function createChime(): Chime {
  let player: AudioPlayer | undefined;

  async function play(): Promise<void> {
    // Work must be heard over the radio and the maps app, and with the ringer switched off.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    player ??= createAudioPlayer(require('../../../assets/sounds/chime.wav') as number);
    await player.seekTo(0);
    player.play();
  }

  return {
    ring() {
      Vibration.vibrate([0, 300, 150, 300]);
      // A phone call holds the speaker; the vibration is left.
      play().catch(() => undefined);
    },
  };
}
