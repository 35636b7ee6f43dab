import type {
  PermissionStatus,
  Recognition,
  RecognitionOptions,
  SpeechRecognizer,
} from '../../src/services/speech';

/** Hears `transcript` whenever recognition starts. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  permission: PermissionStatus = 'undetermined';
  /** The user's answer to the permission prompt. */
  permissionResponse: PermissionStatus = 'granted';
  supportsOnDevice = true;
  transcript = 'undo';

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.permission = this.permissionResponse;
    return this.permission;
  }

  startRecognition({
    requiresOnDevice,
    onTranscript,
    onError,
  }: RecognitionOptions): Recognition {
    const isAvailable = this.supportsOnDevice || !requiresOnDevice;
    const timer = setTimeout(
      () =>
        isAvailable
          ? onTranscript(this.transcript)
          : onError('onDeviceUnavailable'),
      0,
    );
    return {
      finish: async () => (isAvailable ? this.transcript : ''),
      cancel: () => clearTimeout(timer),
    };
  }
}
