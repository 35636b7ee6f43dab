import { StyleSheet, View } from 'react-native';
import Widget from '../../components/widgets/cards/Widget';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { WidgetKind } from '../../types/widget';

interface WidgetPreviewProps {
  kind: WidgetKind;
}

const PREVIEW_HEIGHT = 160;

/** The live widget, so that the effect of each setting is visible beside it. */
const WidgetPreview = ({ kind }: WidgetPreviewProps) => {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={styles.preview} onLayout={handleLayout}>
      {size && (
        <Widget cell={{ kind, width: size.width, height: PREVIEW_HEIGHT }} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT },
});

export default WidgetPreview;
