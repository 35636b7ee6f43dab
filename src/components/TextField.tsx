import { useState, type ReactNode } from 'react';
import {
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import Input from './Input';
import Text from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'secondary'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { alignItems: 'flex-start', gap: 6 },
  frame: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  focused: { borderColor: tones.accent.foreground },
  invalid: { borderColor: tones.danger.foreground },
  input: { flex: 1, minHeight: CONTROL_HEIGHT - 2 },
  multiline: {
    minHeight: 96,
    maxHeight: 180,
    paddingVertical: 12,
    textAlignVertical: 'top',
  },
}));

export default TextField;
