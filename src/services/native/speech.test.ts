import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

// The library's patched JavaScript runs unmocked. It reads its native module when it is loaded.
const reportSuccess = (...parameters) => parameters.at(-1)(false);
NativeModules.Voice = {
  startSpeech: jest.fn(reportSuccess),
  stopSpeech: jest.fn(reportSuccess),
  destroySpeech: jest.fn(reportSuccess),
  addListener() {},
  removeListeners() {},
};
const { nativeSpeech } = require('./speech');

const options = {
  locale: 'en-GB',
  requiresOnDevice: true,
  onTranscript: jest.fn(),
  onError: jest.fn(),
};
let recognition;

async function startRecognition(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  recognition = nativeSpeech.startRecognition(options);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(async () => {
  recognition?.cancel();
  await jest.advanceTimersByTimeAsync(0);
  jest.useRealTimers();
});

test.each([
  ['ios', true],
  ['android', expect.objectContaining({ REQUIRES_ON_DEVICE: true })],
])('requires on-device recognition on %s', async (platform, expected) => {
  await startRecognition(platform);

  expect(NativeModules.Voice.startSpeech).toHaveBeenCalledWith(
    'en-GB',
    expected,
    expect.any(Function),
  );
});

test('reports partial transcripts and skips empty result lists', async () => {
  await startRecognition('android');

  [['new'], [], ['new layer', 'new player']].forEach(value =>
    DeviceEventEmitter.emit('onSpeechPartialResults', { value }),
  );

  expect(options.onTranscript.mock.calls.flat()).toEqual(['new', 'new layer']);
});

test('finishes with the result that iOS marks as final', async () => {
  await startRecognition('ios');
  const transcript = recognition.finish();

  DeviceEventEmitter.emit('onSpeechResults', { value: ['camera'] });
  DeviceEventEmitter.emit('onSpeechResults', { value: ['camera two'] });
  DeviceEventEmitter.emit('onSpeechRecognized', { isFinal: true });

  expect(await transcript).toBe('camera two');
});

test('finishes with the result that Android sent before the release', async () => {
  await startRecognition('android');

  DeviceEventEmitter.emit('onSpeechResults', { value: ['undo'] });

  expect(await recognition.finish()).toBe('undo');
});

test('finishes with the partial transcript when no final result arrives', async () => {
  await startRecognition('android');
  DeviceEventEmitter.emit('onSpeechPartialResults', { value: ['undo'] });

  const transcript = recognition.finish();
  await jest.advanceTimersByTimeAsync(1500);

  expect(await transcript).toBe('undo');
});

test('releases the microphone when cancelled', async () => {
  await startRecognition('ios');

  recognition.cancel();
  await jest.advanceTimersByTimeAsync(0);

  expect(NativeModules.Voice.destroySpeech).toHaveBeenCalledTimes(1);
});

test.each([
  [{ code: '7' }, 'noSpeech'],
  [
    { code: 'recognition_fail', message: '1110/No speech detected' },
    'noSpeech',
  ],
  [{ code: '13' }, 'onDeviceUnavailable'],
  [{ code: 'on_device_unavailable' }, 'onDeviceUnavailable'],
  [{ code: 'audio' }, 'failed'],
])('reports %j as %s', async (error, expected) => {
  await startRecognition('ios');

  DeviceEventEmitter.emit('onSpeechError', { error });

  expect(options.onError).toHaveBeenCalledWith(expected);
});

test('reports an Android device without an on-device recognizer', async () => {
  NativeModules.Voice.startSpeech.mockImplementationOnce(
    (_locale, _options, callback) => callback('on_device_unavailable'),
  );

  await startRecognition('android');

  expect(options.onError).toHaveBeenCalledWith('onDeviceUnavailable');
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
])('a checked status of %s is %s', async (speech, expected) => {
  checkMultiple.mockResolvedValueOnce({ microphone: 'granted', speech });

  expect(await nativeSpeech.getPermission()).toBe(expected);
});

test('a request is denied unless every permission is granted', async () => {
  requestMultiple.mockResolvedValueOnce({
    microphone: 'granted',
    speech: 'denied',
  });

  expect(await nativeSpeech.requestPermission()).toBe('denied');
});
