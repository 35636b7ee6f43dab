import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { MIN_TOUCH_SIZE } from '../../constants/design';
import CanvasHint from './CanvasHint';
import ControlInspector from './ControlInspector';
import LayoutInspector from './LayoutInspector';
import SelectionBar from './SelectionBar';
import type { LayoutEditor } from './useLayoutEditor';

interface InspectorBarProps {
  editor: LayoutEditor;
}

/** The inspector of a narrow window: a row of constant height, so that the canvas stays still, and a sheet. */
const InspectorBar = ({ editor }: InspectorBarProps) => {
  const { t } = useTranslation();
  const control = editor.selectedControl;
  return (
    <View style={styles.bar}>
      {control ? (
        <SelectionBar
          editor={editor}
          control={control}
          onEdit={() => editor.inspectControl(control.id)}
        />
      ) : (
        <CanvasHint editor={editor} />
      )}
      <Sheet
        isOpen={editor.isInspectorOpen}
        title={t(
          control
            ? `layoutEditor.type.${control.type}`
            : 'layoutEditor.settings',
        )}
        footer={
          <Button label={t('common.done')} onPress={editor.closeInspector} />
        }
        onClose={editor.closeInspector}
      >
        {control ? (
          <ControlInspector editor={editor} control={control} />
        ) : (
          <LayoutInspector editor={editor} />
        )}
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

export default InspectorBar;
