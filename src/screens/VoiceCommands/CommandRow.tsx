import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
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
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('voice.quoted', { text: command.phrase })}
      subtitle={detail ? `${title} · ${detail}` : title}
      subtitleTone={isMissing ? 'warning' : 'secondary'}
      onPress={() => onPress(command)}
    />
  );
});

export default CommandRow;
