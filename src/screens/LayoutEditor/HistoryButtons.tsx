import { StyleSheet, View } from 'react-native';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import type { LayoutEditor } from './useLayoutEditor';

interface HistoryButtonsProps {
  editor: LayoutEditor;
}

const HistoryButtons = ({ editor }: HistoryButtonsProps) => {
  const { t } = useTranslation();
  const [undoIcon, redoIcon] = useIsRightToLeft()
    ? [Redo2, Undo2]
    : [Undo2, Redo2];
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={undoIcon}
        label={t('common.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undo}
      />
      <IconButton
        icon={redoIcon}
        label={t('common.redo')}
        isDisabled={!editor.canRedo}
        onPress={editor.redo}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});

export default HistoryButtons;
