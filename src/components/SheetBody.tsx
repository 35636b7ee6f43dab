import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import type { SheetContent } from '../hooks/useSheetStack';
import { useWindowLayout } from '../hooks/useWindowLayout';

interface SheetBodyProps
  extends Pick<SheetContent, 'size' | 'footer' | 'children'> {
  header: ReactNode;
}

const SheetBody = ({ size, header, footer, children }: SheetBodyProps) => {
  const styles = useStyles();
  const { isPhoneLandscape } = useWindowLayout();
  const [footerSize, handleFooterLayout] = useMeasuredSize();
  const bottomPadding = {
    paddingBottom: useSafeAreaInsets().bottom + SPACING.card,
  };

  if (size === 'full') {
    return (
      <View style={[styles.content, styles.fill, bottomPadding]}>
        {header}
        <View style={styles.fill}>{children}</View>
        {footer}
      </View>
    );
  }

  // Above the keyboard of a phone in landscape, a pinned footer would leave no room for a field.
  const isFooterPinned = Boolean(footer) && !isPhoneLandscape;
  // The library sizes the sheet to its scroll content, so that content reserves the footer's height.
  const footerPadding = { paddingBottom: footerSize?.height };
  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[
            styles.content,
            isFooterPinned ? footerPadding : bottomPadding,
          ]}
        >
          {header}
          {children}
          {!isFooterPinned && footer}
        </View>
      </BottomSheetScrollView>
      {isFooterPinned && (
        <View
          onLayout={handleFooterLayout}
          style={[styles.footer, bottomPadding]}
        >
          {footer}
        </View>
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: SPACING.card, paddingHorizontal: SPACING.gutter },
  fill: { flex: 1 },
  footer: {
    position: 'absolute',
    bottom: 0,
    left: SPACING.gutter,
    right: SPACING.gutter,
    paddingTop: SPACING.card,
    backgroundColor: colors.sheet,
  },
}));

export default SheetBody;
