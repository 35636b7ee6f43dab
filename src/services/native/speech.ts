import { Platform } from 'react-native';
import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import type {
  Recognition,
  RecognitionOptions,
  SpeechError,
  SpeechRecognizer,
} from '../speech';
import {
  getSpeechPermission,
  requestSpeechPermission,
} from './speechPermission';

/** After this long without a final result, the last partial result is used. */
const FINAL_RESULT_TIMEOUT_MS = 1500;

// The numbers are Android's SpeechRecognizer.ERROR_* values. The patch in patches/ adds the word.
const NO_SPEECH_CODES = ['6', '7'];
const ON_DEVICE_UNAVAILABLE_CODES = ['12', '13', 'on_device_unavailable'];
// iOS starts the message with its error number.
const NO_SPEECH_MESSAGE_PATTERN = /^(203|1110)\//;

function classifyError({
  code = '',
  message = '',
}: SpeechErrorEvent['error'] = {}): SpeechError {
  if (ON_DEVICE_UNAVAILABLE_CODES.includes(code)) {
    return 'onDeviceUnavailable';
  }
  return NO_SPEECH_CODES.includes(code) ||
    NO_SPEECH_MESSAGE_PATTERN.test(message)
    ? 'noSpeech'
    : 'failed';
}

/** The library has one recognizer, so each recognition waits until the previous one is destroyed. */
let previousRecognition: Promise<unknown> = Promise.resolve();

class VoiceRecognition implements Recognition {
  private transcript = '';
  private hasEnded = false;
  private resolveEnded = () => {};
  private readonly ended = new Promise<void>(resolve => {
    this.resolveEnded = resolve;
  });
  private readonly started: Promise<void>;

  constructor(private readonly options: RecognitionOptions) {
    this.started = previousRecognition
      .then(() => this.start())
      .catch((error: Error) => this.fail({ code: error.message }));
    // A failed destroy must not block later recognitions; each start replaces the recognizer anyway.
    previousRecognition = Promise.allSettled([
      Promise.all([this.started, this.ended]).then(() => Voice.destroy()),
    ]);
  }

  async finish(): Promise<string> {
    await this.started;
    const timer = setTimeout(() => this.end(), FINAL_RESULT_TIMEOUT_MS);
    if (!this.hasEnded) {
      Voice.stop().catch(() => this.end());
    }
    await this.ended;
    clearTimeout(timer);
    return this.transcript;
  }

  cancel(): void {
    this.end();
  }

  private end(): void {
    this.hasEnded = true;
    this.resolveEnded();
  }

  private async start(): Promise<void> {
    Voice.onSpeechPartialResults = event => this.updateTranscript(event);
    // Android sends onSpeechResults once, at the end. iOS sends it with each update, then isFinal.
    Voice.onSpeechResults = event => {
      this.updateTranscript(event);
      if (Platform.OS === 'android') {
        this.end();
      }
    };
    Voice.onSpeechRecognized = ({ isFinal }) => {
      if (isFinal) {
        this.end();
      }
    };
    Voice.onSpeechError = ({ error }) => this.fail(error);
    await Voice.start(this.options.locale, {
      REQUIRES_ON_DEVICE: this.options.requiresOnDevice,
      REQUEST_PERMISSIONS_AUTO: false,
    });
  }

  private updateTranscript({ value }: SpeechResultsEvent): void {
    if (!this.hasEnded && value?.[0]) {
      this.transcript = value[0];
      this.options.onTranscript(this.transcript);
    }
  }

  private fail(error: SpeechErrorEvent['error']): void {
    if (!this.hasEnded) {
      this.end();
      this.options.onError(classifyError(error));
    }
  }
}

export const nativeSpeech: SpeechRecognizer = {
  getPermission: getSpeechPermission,
  requestPermission: requestSpeechPermission,
  startRecognition: options => new VoiceRecognition(options),
};
