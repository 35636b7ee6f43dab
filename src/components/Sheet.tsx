import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COLUMN_WIDTH, SPACING, SPRING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useSheetStack } from '../hooks/useSheetStack';
import { useWindowLayout } from '../hooks/useWindowLayout';
import SheetBackground from './SheetBackground';
import SheetHandle from './SheetHandle';
import SheetHeader from './SheetHeader';
import { COVERED_PROPS } from './SheetProvider';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /**
   * `content` fits its children and scrolls them. `full` has a fixed height, and its children
   * scroll themselves with BottomSheetScrollView or BottomSheetFlatList.
   */
  size?: 'content' | 'full';
  /** The sheet's buttons. A `full` sheet keeps them at its bottom edge. */
  footer?: ReactNode;
  /** Leaves a sub-view. It adds a Back button and receives Android's Back. */
  onBack?(): void;
  /** The user dismissed the sheet. The owner must set isOpen to false. */
  onClose(): void;
  children?: ReactNode;
}

export const IsInSheetContext = createContext(false);

const FULL_SNAP_POINTS = ['94%'];

/** The one modal of the app. Its children are mounted only while it is visible. */
const Sheet = ({
  isOpen,
  title,
  size = 'content',
  footer,
  onBack,
  onClose,
  children,
}: SheetProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowLayout();
  const isTopSheet = useSheetStack(isOpen);
  const modalRef = useRef<BottomSheetModal>(null);
  // After dismiss() on a modal that is not presented, the library ignores present().
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isTopSheet) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        (onBack ?? onClose)();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isTopSheet, onBack, onClose]);

  const handleDismiss = () => {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  };

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={isTopSheet}
        accessibilityLabel={t('common.close')}
        accessibilityHint=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[props.style, styles.backdrop]}
      />
    ),
    [isTopSheet, styles, t],
  );

  const contentStyle = [
    styles.content,
    { paddingBottom: insets.bottom + SPACING.card },
  ];
  const content = (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      // A change of flattening would move a focused input, which closes the keyboard.
      collapsable={false}
      {...(!isTopSheet && COVERED_PROPS)}
      onAccessibilityEscape={onBack ?? onClose}
      style={[contentStyle, size === 'full' && styles.full]}
    >
      <SheetHeader title={title} onBack={onBack} />
      {size === 'full' ? <View style={styles.full}>{children}</View> : children}
      {footer}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      enableDynamicSizing={size === 'content'}
      snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
      topInset={insets.top + SPACING.small}
      animationConfigs={SPRING.sheet}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max((width - MAX_COLUMN_WIDTH) / 2, 0) }}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>
        {size === 'full' ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </IsInSheetContext>
    </BottomSheetModal>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { gap: SPACING.card, paddingHorizontal: SPACING.gutter },
  full: { flex: 1 },
}));

export default Sheet;
