import { createContext, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '@gorhom/bottom-sheet';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COLUMN_WIDTH, SPACING, SPRING } from '../constants/design';
import type { SheetContent } from '../hooks/useSheetStack';
import { useWindowLayout } from '../hooks/useWindowLayout';
import SheetBackground from './SheetBackground';
import SheetBody from './SheetBody';
import SheetHandle from './SheetHandle';
import SheetHeader from './SheetHeader';

interface SheetPanelProps extends SheetContent {
  /** Receives a value from -1 (below the window) to 0 (open). */
  animatedIndex: SharedValue<number>;
  /** Receives the distance of the panel's top edge from the window's. */
  animatedPosition: SharedValue<number>;
}

export const IsInSheetContext = createContext(false);

const FULL_SNAP_POINTS = ['94%'];

/** Slides in when it mounts, follows a drag and stays above the keyboard. */
const SheetPanel = memo(
  ({
    title,
    size = 'content',
    footer,
    animatedIndex,
    animatedPosition,
    onBack,
    onClose,
    children,
  }: SheetPanelProps) => {
    const insets = useSafeAreaInsets();
    const { width } = useWindowLayout();

    return (
      <BottomSheet
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={size === 'content'}
        snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.small}
        animationConfigs={SPRING.sheet}
        animatedIndex={animatedIndex}
        animatedPosition={animatedPosition}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{
          marginHorizontal: Math.max((width - MAX_COLUMN_WIDTH) / 2, 0),
        }}
        onClose={onClose}
      >
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          // A flattened view would receive no escape gesture.
          collapsable={false}
          onAccessibilityEscape={onBack ?? onClose}
          style={styles.dialog}
        >
          <IsInSheetContext value>
            <SheetBody
              size={size}
              header={<SheetHeader title={title} onBack={onBack} />}
              footer={footer}
            >
              {children}
            </SheetBody>
          </IsInSheetContext>
        </View>
      </BottomSheet>
    );
  },
);

const styles = StyleSheet.create({
  dialog: { flex: 1 },
});

export default SheetPanel;
