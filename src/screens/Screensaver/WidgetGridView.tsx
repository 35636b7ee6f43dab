import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Widget from '../../components/widgets/cards/Widget';
import { WidgetScaleContext } from '../../components/widgets/WidgetText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { selectEnabledWidgetKinds } from '../../store/widgets/selectors';
import {
  arrangeWidgets,
  calculateWidgetScale,
  WIDGET_GAP,
} from '../../utils/widgets/widgetGrid';

const WidgetGridView = memo(() => {
  const kinds = useAppSelector(selectEnabledWidgetKinds);
  const [size, handleLayout] = useMeasuredSize();
  const scale = size ? calculateWidgetScale(size) : 1;
  const columns = size
    ? arrangeWidgets(kinds, {
        width: size.width / scale,
        height: size.height / scale,
      })
    : [];
  const gap = WIDGET_GAP * scale;
  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[StyleSheet.absoluteFill, styles.row, { gap }]}>
        <WidgetScaleContext value={scale}>
          {columns.map((rows, columnIndex) => (
            <View key={columnIndex} style={{ gap }}>
              {rows.map((row, rowIndex) => (
                <View key={rowIndex} style={[styles.row, { gap }]}>
                  {row.map(cell => (
                    <Widget key={cell.kind} cell={cell} />
                  ))}
                </View>
              ))}
            </View>
          ))}
        </WidgetScaleContext>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  area: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});

export default WidgetGridView;
