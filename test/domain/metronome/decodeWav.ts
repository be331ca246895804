/** Decodes a 16-bit PCM WAV file by walking its chunks, independently of the encoder. */
export function decodeWav(bytes) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const chunks = {};
  for (let offset = 12; offset < buffer.length;) {
    const size = buffer.readUInt32LE(offset + 4);
    chunks[buffer.toString('ascii', offset, offset + 4)] = buffer.subarray(offset + 8, offset + 8 + size);
    offset += 8 + size;
  }
  const { 'fmt ': format, data } = chunks;
  return {
    container: buffer.toString('ascii', 0, 4) + buffer.toString('ascii', 8, 12),
    declaredSize: buffer.readUInt32LE(4) + 8,
    formatCode: format.readUInt16LE(0),
    channelCount: format.readUInt16LE(2),
    sampleRateHz: format.readUInt32LE(4),
    byteRate: format.readUInt32LE(8),
    blockSize: format.readUInt16LE(12),
    bitsPerSample: format.readUInt16LE(14),
    samples: new Int16Array(data.buffer, data.byteOffset, data.length / 2),
  };
}

const MIN_SILENCE_SAMPLE_COUNT = 100;

/** Returns the first sample index, peak and zero-crossing count of each sound that follows a silence. */
export function findClicks(samples) {
  const clicks = [];
  let lastSoundIndex = -MIN_SILENCE_SAMPLE_COUNT - 1;
  let click;
  for (let index = 0; index < samples.length; index += 1) {
    const sample = samples[index];
    if (sample === 0) continue;
    if (index - lastSoundIndex > MIN_SILENCE_SAMPLE_COUNT) {
      click = { startIndex: index, peak: 0, crossingCount: 0 };
      clicks.push(click);
    } else if (sample > 0 !== samples[lastSoundIndex] > 0) {
      click.crossingCount += 1;
    }
    if (sample > click.peak) click.peak = sample;
    lastSoundIndex = index;
  }
  return clicks;
}
