import { useEffect } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import {
  IsSheetSuspendedContext,
  type SheetContent,
} from '../hooks/useSheetStack';
import { useStableCallback } from '../hooks/useStableCallback';
import { useWindowLayout } from '../hooks/useWindowLayout';
import SheetPanel from './SheetPanel';

interface SheetLayerProps {
  content: SheetContent;
  isTop: boolean;
  isExiting: boolean;
  isSuspended: boolean;
  onExited(): void;
}

/** View ignores aria-modal, so everything below the top sheet must hide itself. */
export const COVERED_PROPS = {
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
} as const;

/** Ends without the invisible tail of the spring, during which the screen would take no touch. */
const EXIT_SPRING = { ...SPRING.sheet, energyThreshold: 1e-5 };

/** A sheet and its backdrop. It animates its own exit, which no gesture or resize can interrupt. */
const SheetLayer = ({
  content,
  isTop,
  isExiting,
  isSuspended,
  onExited,
}: SheetLayerProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowLayout();
  const panelIndex = useSharedValue(-1);
  const panelTop = useSharedValue(height);
  const exitProgress = useSharedValue(0);
  const handleExited = useStableCallback(onExited);
  const handleBack = useStableCallback(content.onBack ?? content.onClose);
  const handleClose = useStableCallback(() => {
    if (!isExiting) {
      content.onClose();
    }
  });

  useEffect(() => {
    if (isExiting) {
      exitProgress.set(
        withSpring(1, EXIT_SPRING, () => scheduleOnRN(handleExited)),
      );
    } else {
      exitProgress.set(withSpring(isSuspended ? 1 : 0, EXIT_SPRING));
    }
  }, [exitProgress, handleExited, isExiting, isSuspended]);

  useEffect(() => {
    if (!isTop) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [handleBack, isTop]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: (panelIndex.get() + 1) * (1 - exitProgress.get()),
  }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: exitProgress.get() * (height - panelTop.get()) }],
  }));

  return (
    <View
      aria-hidden={isSuspended}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        isSuspended && styles.suspended,
      ]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}
      />
      <Animated.View
        // A change of flattening would move a focused input, which closes the keyboard.
        collapsable={false}
        {...(!isTop && COVERED_PROPS)}
        style={[StyleSheet.absoluteFill, slideStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={handleClose}
          style={StyleSheet.absoluteFill}
        />
        <IsSheetSuspendedContext value={isSuspended}>
          <SheetPanel
            {...content}
            animatedIndex={panelIndex}
            animatedPosition={panelTop}
            onClose={handleClose}
          />
        </IsSheetSuspendedContext>
      </Animated.View>
      {/* Takes the second tap of a double tap, which would repeat a command or press a deck key. */}
      {isExiting && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { overflow: 'hidden' },
  suspended: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
}));

export default SheetLayer;
