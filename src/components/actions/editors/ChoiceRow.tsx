import Check from 'lucide-react-native/icons/check';
import { useActionSummary } from '../../../hooks/useActionSummary';
import Icon from '../../Icon';
import ListRow from '../../ListRow';
import AppTile from '../AppTile';
import ShortcutKeys from '../ShortcutKeys';
import { isSameAction } from './isSameAction';
import type { Choice, EditorProps } from './types';

interface ChoiceRowProps extends Pick<EditorProps, 'draft' | 'onChange'> {
  choice: Choice;
}

const ChoiceRow = ({
  choice: { action, subtitle, shortcut, onOpen },
  draft,
  onChange,
}: ChoiceRowProps) => {
  const { icon, tone, title, detail } = useActionSummary(action);
  if (onOpen) {
    return <ListRow title={title} onPress={onOpen} />;
  }
  const isSelected = isSameAction(action, draft);
  return (
    <ListRow
      title={title}
      subtitle={subtitle ?? detail}
      icon={action.kind === 'menu' ? undefined : icon}
      tone={tone}
      leading={
        'bundleId' in action.payload ? (
          <AppTile bundleId={action.payload.bundleId} />
        ) : undefined
      }
      trailing={
        <>
          {shortcut ? <ShortcutKeys shortcut={shortcut} /> : null}
          {isSelected && <Icon icon={Check} tone="accent" />}
        </>
      }
      isSelected={isSelected}
      onPress={() => onChange(action)}
    />
  );
};

export default ChoiceRow;
