import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Haptics from "expo-haptics";
import completeSound from "../../assets/sounds/complete.wav";
import countedSound from "../../assets/sounds/counted.wav";
import flaggedSound from "../../assets/sounds/flagged.wav";

export type FeedbackKind = "counted" | "flagged" | "complete";

const SOUNDS: Record<FeedbackKind, number> = {
  counted: countedSound,
  flagged: flaggedSound,
  complete: completeSound,
};

const VIBRATIONS: Record<FeedbackKind, () => Promise<void>> = {
  counted: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  flagged: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  complete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Players take turns, so that a quick second read does not cut off the first one's sound. */
const PLAYERS_PER_SOUND = 2;
const players = new Map<FeedbackKind, AudioPlayer[]>();

function playersOf(kind: FeedbackKind): AudioPlayer[] {
  const loaded =
    players.get(kind) ??
    Array.from({ length: PLAYERS_PER_SOUND }, () =>
      // Without this, iOS closes the audio session after each beep and the next one starts late.
      createAudioPlayer(SOUNDS[kind], { keepAudioSessionActive: true }),
    );
  players.set(kind, loaded);
  return loaded;
}

/** A phone without a speaker or a motor must still count books. */
function attempt(action: () => Promise<void>): void {
  void (async () => action())().catch(() => {});
}

/** Loads the sounds ahead of the first read. The camera and the code field both call it. */
export function prepareFeedback(): void {
  attempt(async () => {
    for (const kind of Object.keys(SOUNDS) as FeedbackKind[]) playersOf(kind);
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  });
}

/** Sounds and vibrates. It returns at once and never throws. */
export function playFeedback(kind: FeedbackKind): void {
  attempt(VIBRATIONS[kind]);
  attempt(async () => {
    const queue = playersOf(kind);
    const player = queue.shift();
    if (!player) return;
    queue.push(player);
    // A player stays at the end of its sound.
    await player.seekTo(0);
    player.play();
  });
}
