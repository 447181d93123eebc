import { toBase64 } from '@exodus/bytes/base64.js';

const SAMPLE_RATE = 8000;
const HEADER_BYTE_COUNT = 44;
const NOTES_PER_SECOND = 2;
const NOTE_FREQUENCIES = [392, 494, 587, 494, 440, 523, 659, 523];

function calculateSample(timeSec: number): number {
  const noteTime = timeSec * NOTES_PER_SECOND;
  const frequency = NOTE_FREQUENCIES[Math.floor(noteTime) % NOTE_FREQUENCIES.length];
  const envelope = 1 - (noteTime % 1);
  return 128 + 40 * envelope * Math.sin(2 * Math.PI * frequency * timeSec);
}

/** Returns a melody that stands in for speech, as base64 of an 8-bit mono WAV file. */
export function synthesizeVoiceNoteWav(durationSec: number): string {
  const sampleCount = durationSec * SAMPLE_RATE;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + sampleCount);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) => bytes.set(new TextEncoder().encode(tag), offset);
  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // Size of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE, true); // Bytes per second
  header.setUint16(32, 1, true); // Bytes per frame
  header.setUint16(34, 8, true); // Bits per sample
  writeTag(36, 'data');
  header.setUint32(40, sampleCount, true);
  for (let index = 0; index < sampleCount; index++) {
    bytes[HEADER_BYTE_COUNT + index] = calculateSample(index / SAMPLE_RATE);
  }
  return toBase64(bytes);
}
