const CYCLE_SECONDS = 5;
const TONE_SECONDS = 0.35;
const TONE_FREQUENCIES_HZ = [660, 880];
const PEAK_AMPLITUDE = 0.4;

/** A two-tone chime followed by silence. It is looped as audio, because browsers throttle timers in background tabs. */
export function createAlarmBuffer(audioContext) {
  const { sampleRate } = audioContext;
  const buffer = audioContext.createBuffer(1, CYCLE_SECONDS * sampleRate, sampleRate);
  const samples = buffer.getChannelData(0);
  const toneSampleCount = Math.floor(TONE_SECONDS * sampleRate);
  TONE_FREQUENCIES_HZ.forEach((frequencyHz, toneIndex) => {
    for (let index = 0; index < toneSampleCount; index += 1) {
      const amplitude = PEAK_AMPLITUDE * (1 - index / toneSampleCount);
      samples[toneIndex * toneSampleCount + index] =
        amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate);
    }
  });
  return buffer;
}
