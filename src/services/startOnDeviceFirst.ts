import type {
  Recognition,
  RecognitionOptions,
  SpeechRecognizer,
} from './speech';

interface OnDeviceFirstOptions
  extends Omit<RecognitionOptions, 'requiresOnDevice'> {
  allowsOnline: boolean;
}

/** Starts recognition on the device. Audio leaves it only if that is unavailable and `allowsOnline` is set. */
export function startOnDeviceFirst(
  speech: SpeechRecognizer,
  { allowsOnline, ...options }: OnDeviceFirstOptions,
): Recognition {
  let isRecording = true;
  let recognition = speech.startRecognition({
    ...options,
    requiresOnDevice: true,
    onError(error) {
      if (error === 'onDeviceUnavailable' && allowsOnline) {
        continueOnline();
      } else {
        options.onError(error);
      }
    },
  });

  function continueOnline(): void {
    if (isRecording) {
      recognition.cancel();
      recognition = speech.startRecognition({
        ...options,
        requiresOnDevice: false,
      });
    }
  }

  return {
    finish() {
      isRecording = false;
      return recognition.finish();
    },
    cancel() {
      isRecording = false;
      recognition.cancel();
    },
  };
}
