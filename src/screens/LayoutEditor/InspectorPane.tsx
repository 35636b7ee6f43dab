import { useTranslation } from 'react-i18next';
import SidePane from '../../components/SidePane';
import Text from '../../components/Text';
import ControlInspector from './ControlInspector';
import LayoutInspector from './LayoutInspector';
import SelectionBar from './SelectionBar';
import type { LayoutEditor } from './useLayoutEditor';

interface InspectorPaneProps {
  editor: LayoutEditor;
}

/** The inspector of a wide window, beside the canvas. */
const InspectorPane = ({ editor }: InspectorPaneProps) => {
  const { t } = useTranslation();
  const control = editor.selectedControl;
  return control ? (
    <SidePane key={control.id}>
      <SelectionBar editor={editor} control={control} />
      <ControlInspector editor={editor} control={control} />
    </SidePane>
  ) : (
    <SidePane>
      <Text variant="caption" tone="secondary">
        {t('layoutEditor.hint')}
      </Text>
      <LayoutInspector editor={editor} />
    </SidePane>
  );
};

export default InspectorPane;
