import type { MicrophonePermission, Recorder } from '@/services/recorder';

const PERMISSIONS: Readonly<Record<PermissionState, MicrophonePermission>> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** The device's recorder writes a file, which a browser cannot. */
export const browserRecorder: Recorder = {
  getPermission: async () => PERMISSIONS[(await navigator.permissions.query({ name: 'microphone' })).state],

  requestPermission: () =>
    openMicrophone()
      .then(closeMicrophone)
      .then(
        () => 'granted',
        () => 'denied',
      ),

  async openPermissionSettings() {
    window.alert('On a phone this opens Settings. Here, allow the microphone in the site settings.');
  },

  async startRecording() {
    const stream = await openMicrophone();
    const mediaRecorder = new MediaRecorder(stream, { mimeType: 'audio/webm', audioBitsPerSecond: 64_000 });
    const recordedBlob = new Promise<Blob>((resolve) => {
      mediaRecorder.addEventListener('dataavailable', ({ data }) => resolve(data));
    });
    mediaRecorder.start();

    function stopRecorder(): void {
      mediaRecorder.stop();
      closeMicrophone(stream);
    }

    return {
      async finishRecording() {
        stopRecorder();
        return { audioBase64: await encodeBase64(await recordedBlob), audioFormat: 'webm' };
      },
      discardRecording: async () => stopRecorder(),
    };
  },
};
