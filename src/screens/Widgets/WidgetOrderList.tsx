import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import DraggableFlatList from 'react-native-draggable-flatlist';
import Section from '../../components/Section';
import { SPACING, SPRING } from '../../constants/design';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHaptics } from '../../hooks/useHaptics';
import { selectOrderedWidgets } from '../../store/widgets/selectors';
import { moveWidget } from '../../store/widgets/settingsSlice';
import type { WidgetKind } from '../../types/widget';
import WidgetRow from './WidgetRow';

interface WidgetOrderListProps {
  /** Scrolls with the list. */
  footer: ReactElement | null;
  onToggle(kind: WidgetKind, isEnabled: boolean): void;
}

/** While no row is dragged, scrolling must activate before the list's pan gesture does. */
const IDLE_ACTIVATION_DISTANCE = 20;

const WidgetOrderList = ({ footer, onToggle }: WidgetOrderListProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const widgets = useAppSelector(selectOrderedWidgets);
  const [isDragging, setIsDragging] = useState(false);
  return (
    <DraggableFlatList
      data={widgets}
      keyExtractor={({ kind }) => kind}
      renderItem={({ item: { kind, isEnabled, order }, isActive, drag }) => (
        <WidgetRow
          kind={kind}
          isEnabled={isEnabled}
          isDragged={isActive}
          onToggle={isOn => onToggle(kind, isOn)}
          onDragStart={drag}
          onMove={offset =>
            dispatch(moveWidget({ kind, toIndex: order + offset }))
          }
        />
      )}
      activationDistance={isDragging ? 1 : IDLE_ACTIVATION_DISTANCE}
      animationConfig={SPRING.sheet}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Section label={t('widgets.list.title')} style={styles.header} />
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onDragBegin={() => {
        playHaptic('press');
        setIsDragging(true);
      }}
      onPlaceholderIndexChange={() => playHaptic('tick')}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        // The list reports -1 for a drag that a change of its data has interrupted.
        if (from >= 0) {
          dispatch(moveWidget({ kind: widgets[from].kind, toIndex: to }));
        }
      }}
    />
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: SPACING.gutter, paddingTop: SPACING.tight },
  header: { marginBottom: SPACING.small },
  footer: { gap: SPACING.section, marginTop: SPACING.section - SPACING.small },
});

export default WidgetOrderList;
