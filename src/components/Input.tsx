import { useContext } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { INTERFACE_FONT, MAX_FONT_SCALE } from '../constants/fonts';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useTokens } from '../hooks/useTokens';
import { applyAlpha } from '../utils/color';
import { IsInSheetContext } from './SheetPanel';

// iOS makes selectionColor translucent itself. Android draws it unchanged behind the selected text.
const SELECTION_ALPHA = Platform.OS === 'android' ? 0.3 : 1;

/** A themed text input without a frame. Inside a sheet, it keeps the sheet above the keyboard. */
const Input = ({ style, ...inputProps }: TextInputProps) => {
  const styles = useStyles();
  const { colors, tones, isDark } = useTokens();
  const isRightToLeft = useIsRightToLeft();
  const Component = useContext(IsInSheetContext)
    ? BottomSheetTextInput
    : TextInput;
  return (
    <Component
      placeholderTextColor={colors.textSecondary}
      selectionColor={applyAlpha(tones.accent.foreground, SELECTION_ALPHA)}
      selectionHandleColor={tones.accent.foreground}
      cursorColor={tones.accent.foreground}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      disableFullscreenUI
      {...inputProps}
      style={[styles.input, isRightToLeft && styles.rightToLeft, style]}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: INTERFACE_FONT.regular,
    fontSize: 16,
  },
  rightToLeft: { textAlign: 'right' },
}));

export default Input;
