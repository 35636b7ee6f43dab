import { useState } from 'react';
import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import { parseHexColor } from '../../utils/themes/colorInput';

interface HexFieldProps {
  color: string;
  onChange(color: string): void;
}

const UNFINISHED_CODE = /^\s*#?[0-9a-f]{0,5}$/i;

/** Applies a code as soon as it is valid. A code that is only unfinished is no error while it is typed. */
const HexField = ({ color, onChange }: HexFieldProps) => {
  const { t } = useTranslation();
  const isRightToLeft = useIsRightToLeft();
  const [isFocused, setIsFocused] = useState(false);
  // The typed text is shown until another control changes the color.
  const [entry, setEntry] = useState<{ text: string; color: string } | null>(
    null,
  );
  if (entry && entry.color !== color) {
    setEntry(null);
  }
  const text = entry?.text ?? color.slice(1).toUpperCase();
  const isInvalid =
    parseHexColor(text) === null && !(isFocused && UNFINISHED_CODE.test(text));

  const handleChangeText = (typedText: string) => {
    const typedColor = parseHexColor(typedText) ?? color;
    setEntry({ text: typedText, color: typedColor });
    onChange(typedColor);
  };

  return (
    <TextField
      label={t('themes.editor.hex')}
      isLabelHidden
      value={text}
      error={isInvalid ? t('themes.editor.invalidHex') : null}
      leading={
        <>
          <Text variant="label" tone="secondary">
            {t('themes.editor.hex')}
          </Text>
          {/* A mirrored field would put the prefix after the last digit. */}
          {!isRightToLeft && <Icon icon={Hash} size={16} tone="secondary" />}
        </>
      }
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
};

export default HexField;
