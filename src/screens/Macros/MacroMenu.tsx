import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import AppIcon from '../../components/AppIcon';
import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import NameSheet from '../../components/NameSheet';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useUndoToast } from '../../hooks/useUndoToast';
import {
  deleteMacroWithDraft,
  duplicateMacro,
  renameMacro,
} from '../../store/macros/thunks';
import type { Macro } from '../../types/macro';
import { useMacroUsage } from './useMacroUsage';

interface MacroMenuProps {
  macro: Macro;
  isOpen: boolean;
  onClose(): void;
}

/** Lists where a macro is used, and renames, duplicates or deletes it. */
const MacroMenu = ({ macro, isOpen, onClose }: MacroMenuProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showUndoToast = useUndoToast();
  const { layouts, voiceCommands, isUsed } = useMacroUsage(macro.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const { name } = macro;

  const handleDelete = () => {
    const restoreMacro = dispatch(deleteMacroWithDraft(macro));
    showUndoToast(
      t(isUsed ? 'macros.list.deletedInUse' : 'common.deleted', { name }),
      restoreMacro,
    );
  };

  const openLayout = (layoutId: string) => {
    onClose();
    navigation.navigate('LayoutEditor', { layoutId });
  };

  const openVoiceCommands = () => {
    onClose();
    navigation.navigate('VoiceCommands');
  };

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={name}
        items={[
          {
            label: t('common.rename'),
            icon: Pencil,
            onSelect: () => setIsRenaming(true),
          },
          {
            label: t('common.duplicate'),
            icon: Copy,
            onSelect: () => dispatch(duplicateMacro(macro)),
          },
          {
            label: t('common.delete'),
            icon: Trash,
            tone: 'danger',
            onSelect: handleDelete,
          },
        ]}
        onClose={onClose}
      >
        {isUsed ? (
          <Section label={t('macros.list.usage')}>
            {layouts.map(layout => (
              <ListRow
                key={layout.id}
                title={layout.name}
                subtitle={t('macros.list.layout')}
                leading={<AppIcon layout={layout} size={40} />}
                onPress={() => openLayout(layout.id)}
              />
            ))}
            {voiceCommands.map(({ id, phrase }) => (
              <ListRow
                key={id}
                icon={Mic}
                title={t('macros.list.phrase', { phrase })}
                subtitle={t('macros.list.voiceCommand')}
                onPress={openVoiceCommands}
              />
            ))}
          </Section>
        ) : (
          <Text tone="secondary" style={styles.hint}>
            {t('macros.list.unusedHint')}
          </Text>
        )}
      </MenuSheet>
      <NameSheet
        isOpen={isRenaming}
        title={t('macros.nameTitle')}
        name={name}
        onSubmit={newName => dispatch(renameMacro(macro, newName))}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});

export default MacroMenu;
