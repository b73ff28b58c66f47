import { createMp3Encoder } from 'wasm-media-encoders';
import { WaveFile } from 'wavefile';

const BITRATE_KBPS = 64;

/** Encodes the first channel. Throws if `wavBytes` is not a WAV file. */
export async function convertWavToMp3(wavBytes: Uint8Array): Promise<Uint8Array> {
  const wavFile = new WaveFile(wavBytes);
  wavFile.toBitDepth('32f');
  const { sampleRate, numChannels } = wavFile.fmt as { sampleRate: number; numChannels: number };
  const samples = Float32Array.from(wavFile.getSamples(true)).filter((_, index) => index % numChannels === 0);

  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate, channels: 1, bitrate: BITRATE_KBPS });
  // Buffer.from copies the frames, which `finalize` would overwrite.
  return Buffer.concat([Buffer.from(encoder.encode([samples])), encoder.finalize()]);
}
