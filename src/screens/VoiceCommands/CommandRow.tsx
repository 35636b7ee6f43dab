import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { LEFT_TO_RIGHT_MARK } from '../../constants/textDirection';
import { useActionSummary } from '../../hooks/useActionSummary';
import type { VoiceCommand } from '../../types/voiceCommand';

interface CommandRowProps {
  command: VoiceCommand;
  onPress(command: VoiceCommand): void;
}

const CommandRow = memo(({ command, onPress }: CommandRowProps) => {
  const { t } = useTranslation();
  const { icon, tone, title, detail, isMissing } = useActionSummary(
    command.action,
  );
  // "⇧⌘4" has no letter, so an Arabic detail would reverse it.
  const name =
    command.action.kind === 'shortcut' ? LEFT_TO_RIGHT_MARK + title : title;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('voice.quoted', { text: command.phrase })}
      subtitle={detail ? `${name} · ${detail}` : name}
      subtitleTone={isMissing ? 'warning' : 'secondary'}
      onPress={() => onPress(command)}
    />
  );
});

export default CommandRow;
