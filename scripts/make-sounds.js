// Writes the scanner's three sounds to app/assets/sounds. Run it after changing a tune.
import { writeFileSync } from "node:fs";

const RATE = 22_050;
const FADE_SAMPLES = 90;

// Notes as [hertz, milliseconds]; 0 Hz is a rest. They differ in pitch and in rhythm.
const TUNES = {
  counted: [[2100, 80]],
  flagged: [
    [440, 150],
    [0, 50],
    [330, 220],
  ],
  complete: [
    [1047, 90],
    [1319, 90],
    [1568, 90],
    [2093, 200],
  ],
};

function note([hertz, ms]) {
  const length = Math.round((RATE * ms) / 1000);
  return Array.from({ length }, (_, i) => {
    const phase = (2 * Math.PI * hertz * i) / RATE;
    // Overtones carry the low notes on a small speaker.
    const wave = Math.sin(phase) + Math.sin(3 * phase) / 3 + Math.sin(5 * phase) / 5;
    return wave * Math.min(1, i / FADE_SAMPLES, (length - i) / FADE_SAMPLES);
  });
}

/** 16-bit mono PCM. */
function wav(samples) {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write("data", 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, i) => file.writeInt16LE(Math.round(sample * 32_000), 44 + i * 2));
  return file;
}

for (const [name, notes] of Object.entries(TUNES)) {
  const path = new URL(`../app/assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(path, wav(notes.flatMap(note)));
}
