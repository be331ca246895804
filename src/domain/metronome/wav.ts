const HEADER_SIZE = 44;
const FORMAT_CHUNK_SIZE = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;

interface Wav {
  bytes: Uint8Array;
  /** A view of the audio data in `bytes`. Every supported platform is little-endian, as WAV requires. */
  samples: Int16Array;
}

/** Allocates a mono, 16-bit PCM WAV file of `sampleCount` zero samples. */
export function createSilentWav(sampleCount: number, sampleRateHz: number): Wav {
  const dataSize = sampleCount * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_SIZE + dataSize);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void =>
    bytes.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  header.setUint32(16, FORMAT_CHUNK_SIZE, true);
  header.setUint16(20, PCM_FORMAT, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, sampleRateHz, true);
  header.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  header.setUint32(40, dataSize, true);
  return { bytes, samples: new Int16Array(bytes.buffer, HEADER_SIZE) };
}
