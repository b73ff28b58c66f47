import { FakeClock } from '@/dev/fakes/FakeClock';
import { FAKE_AUDIO, FakeRecorder } from '@/dev/fakes/FakeRecorder';
import { createRecordingStore } from '@/stores/ai/recordingStore';
import { flushPromises } from '@/tests/support/flushPromises';

function startRecording(recorderFields = {}, confirmStart = async () => true) {
  const clock = new FakeClock(0);
  const recorder = Object.assign(new FakeRecorder(), recorderFields);
  const store = createRecordingStore({ recorder, clock });
  return { clock, recorder, store, ...store.getState(), outcome: store.getState().recordAudio(confirmStart) };
}

test.each([
  [499, { status: 'too_short' }],
  [500, { status: 'recorded', audio: FAKE_AUDIO }],
])('a recording of %i ms ends as %j', async (durationMs, expected) => {
  const { clock, recorder, finishRecording, outcome } = startRecording();
  await flushPromises();

  clock.advanceTime(durationMs);
  finishRecording();

  expect(await outcome).toEqual(expected);
  expect(recorder.isRecording).toBe(false);
});

test('a recording finishes by itself at 30 s', async () => {
  const { clock, store, outcome } = startRecording();
  await flushPromises();

  clock.advanceTime(29_999);
  await flushPromises();
  expect(store.getState().elapsedMs).toBe(29_999);
  clock.advanceTime(1);

  expect(await outcome).toMatchObject({ status: 'recorded' });
  expect(store.getState().elapsedMs).toBeNull();
});

test('a release during the permission prompt leaves the microphone off', async () => {
  const { recorder, finishRecording, outcome } = startRecording();

  finishRecording();

  expect(await outcome).toEqual({ status: 'too_short' });
  expect(recorder).toMatchObject({ permission: 'granted', isRecording: false });
});

test('a cancelled recording is discarded', async () => {
  const { clock, recorder, cancelRecording, outcome } = startRecording();
  await flushPromises();

  clock.advanceTime(5000);
  cancelRecording();

  expect(await outcome).toEqual({ status: 'cancelled' });
  expect(recorder.isRecording).toBe(false);
});

test('a declined start requests no permission', async () => {
  const { recorder, outcome } = startRecording({}, async () => false);

  expect(await outcome).toEqual({ status: 'cancelled' });
  expect(recorder.permission).toBe('undetermined');
});

test('a refusal stays in effect while the system could prompt again', async () => {
  const { recorder, store, refreshPermission, outcome } = startRecording({ promptAnswer: 'denied' });
  expect(await outcome).toEqual({ status: 'denied' });

  recorder.permission = 'undetermined';
  await refreshPermission();

  expect(store.getState().isPermissionDenied).toBe(true);
});

test('an unavailable microphone is a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  expect(await startRecording({ isFailing: true }).outcome).toEqual({ status: 'failed' });
});
