import type { TFunction } from 'i18next';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Play from 'lucide-react-native/icons/play';
import { describeFailure } from '../../i18n/describeFailure';
import type { SpokenCommand, VoiceSession } from '../../types/voiceCommand';
import type { BannerContent } from '../HeaderBanner';

function describeCommand(t: TFunction, { kind, name }: SpokenCommand): string {
  return kind === 'launch' ? t('voice.status.launch', { name }) : name;
}

function describeListening(
  t: TFunction,
  transcript: string,
  command: SpokenCommand | undefined,
): BannerContent {
  const quotedTranscript = t('voice.quoted', { text: transcript });
  if (!command) {
    return {
      icon: AudioLines,
      tone: 'neutral',
      message:
        transcript === '' ? t('voice.status.listening') : quotedTranscript,
    };
  }
  return {
    icon: AudioLines,
    tone: 'accent',
    message: t('voice.status.matched', { name: describeCommand(t, command) }),
    detail: quotedTranscript,
  };
}

/** Returns null in the phases that leave the deck's header visible. */
export function describeSession(
  t: TFunction,
  session: VoiceSession,
): BannerContent | null {
  switch (session.phase) {
    case 'listening':
      return describeListening(t, session.transcript, session.command);
    case 'running':
      return {
        icon: Play,
        tone: 'accent',
        message: describeCommand(t, session.command),
      };
    case 'succeeded':
      return {
        icon: Check,
        tone: 'accent',
        message: describeCommand(t, session.command),
      };
    case 'notUnderstood':
      return {
        icon: CircleQuestionMark,
        tone: 'warning',
        message: t('voice.status.notUnderstood'),
        detail: t('voice.quoted', { text: session.transcript }),
      };
    case 'noSpeech':
      return {
        icon: Mic,
        tone: 'neutral',
        message: t('voice.status.noSpeech'),
      };
    case 'recognitionFailed':
      return {
        icon: CircleAlert,
        tone: 'danger',
        message: t('voice.status.recognitionFailed'),
      };
    case 'failed':
      return {
        icon: CircleAlert,
        tone: 'danger',
        message: describeFailure(t, session.failure),
      };
    case 'permissionDenied':
      return {
        icon: MicOff,
        tone: 'warning',
        message: t('voice.permission.denied'),
      };
    default:
      return null;
  }
}
