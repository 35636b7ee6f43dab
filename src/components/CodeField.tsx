import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/design';
import { INTERFACE_FONT } from '../constants/fonts';
import { CODE_LENGTH } from '../constants/limits';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { normalizeDigits } from '../utils/text';
import Input from './Input';
import LeftToRight from './LeftToRight';
import Text from './Text';

interface CodeFieldProps {
  /** Read by screen readers. */
  label: string;
  code: string;
  isInvalid?: boolean;
  /** Receives ASCII digits only, so a pasted "123 456" is a complete code. */
  onChange(code: string): void;
}

/** Six digit boxes under one invisible input, which keeps paste and autofill working. */
const CodeField = ({ label, code, isInvalid, onChange }: CodeFieldProps) => {
  const styles = useStyles();
  return (
    <LeftToRight style={styles.field}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            index === code.length && styles.active,
            isInvalid && styles.invalid,
          ]}
        >
          <Text
            variant="numeral"
            maxFontSizeMultiplier={1}
            style={styles.digit}
          >
            {code[index]}
          </Text>
          {index === code.length && <View style={styles.caret} />}
        </View>
      ))}
      <Input
        aria-label={label}
        value={code}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
        onChangeText={text =>
          onChange(
            normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH),
          )
        }
      />
    </LeftToRight>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.small,
  },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  active: { borderColor: tones.accent.foreground },
  invalid: { borderColor: tones.danger.foreground },
  caret: {
    position: 'absolute',
    width: 2,
    height: 26,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  digit: { fontFamily: INTERFACE_FONT.light, fontSize: 30 },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
}));

export default CodeField;
