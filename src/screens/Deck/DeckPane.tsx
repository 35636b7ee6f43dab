import { memo, useCallback } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ControlGrid from '../../components/controls/ControlGrid';
import EmptyState from '../../components/EmptyState';
import { DISABLED_OPACITY, SPACING } from '../../constants/design';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { selectIsConnected } from '../../store/connection/selectors';
import { focusPane } from '../../store/deck/slice';
import type { VisiblePane } from '../../utils/deck/panes';
import PaneTab from './PaneTab';
import { usePaneCommands } from './useDeckCommands';

interface DeckPaneProps {
  pane: VisiblePane;
  hasTab: boolean;
}

const DeckPane = memo(({ pane, hasTab }: DeckPaneProps) => {
  const { index, layout } = pane;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  const { edit } = usePaneCommands(pane);
  const [size, handleLayout] = useMeasuredSize();
  const handleFocus = useCallback(
    () => dispatch(focusPane(index)),
    [dispatch, index],
  );
  return (
    <View testID={`pane-${index}`} style={styles.pane}>
      {hasTab && <PaneTab pane={pane} onFocus={handleFocus} />}
      <View testID="deck-grid" onLayout={handleLayout} style={styles.gridArea}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={() => edit.onSelect()}
          style={StyleSheet.absoluteFill}
        />
        {layout.controls.length === 0 && (
          <EmptyState
            icon={LayoutGrid}
            title={t('deck.empty.title')}
            message={t('deck.empty.message')}
          >
            <Button label={t('deck.empty.action')} onPress={edit.onSelect} />
          </EmptyState>
        )}
        {size && (
          <View style={[styles.grid, !isConnected && styles.disabled]}>
            <ControlGrid
              layout={layout}
              {...size}
              mode="live"
              isDisabled={!isConnected}
              onTouch={handleFocus}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, gap: SPACING.small },
  gridArea: { flex: 1, justifyContent: 'center' },
  grid: { position: 'absolute', pointerEvents: 'box-none' },
  disabled: { opacity: DISABLED_OPACITY },
});

export default DeckPane;
