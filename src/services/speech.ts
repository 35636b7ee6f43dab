export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type SpeechError = 'noSpeech' | 'onDeviceUnavailable' | 'failed';

export interface RecognitionOptions {
  /** A BCP 47 tag. */
  locale: string;
  /** When true, recognition fails with onDeviceUnavailable instead of sending audio to a server. */
  requiresOnDevice: boolean;
  onTranscript(transcript: string): void;
  onError(error: SpeechError): void;
}

export interface Recognition {
  /** Stops recording and resolves with the final transcript, which is empty if nothing was heard. */
  finish(): Promise<string>;
  cancel(): void;
}

export interface SpeechRecognizer {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  startRecognition(options: RecognitionOptions): Recognition;
}
