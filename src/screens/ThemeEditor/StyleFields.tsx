import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import ThemeProvider from '../../components/ThemeProvider';
import { THEME_FONT_NAMES, THEME_FONTS } from '../../constants/fonts';
import {
  KEY_SHAPES,
  MATERIALS,
  type Theme,
  type ThemeDesign,
} from '../../types/theme';
import ChoiceSection from './ChoiceSection';
import ChoiceTile from './ChoiceTile';
import KeySample from './KeySample';

interface StyleFieldsProps {
  draft: Theme;
  onChange(changes: Partial<ThemeDesign>): void;
}

/** Shape, material and font. Each option shows the draft with that option applied. */
const StyleFields = memo(({ draft, onChange }: StyleFieldsProps) => {
  const { t } = useTranslation();
  const renderKeyChoice = (
    label: string,
    isSelected: boolean,
    changes: Partial<ThemeDesign>,
  ) => (
    <ChoiceTile
      key={label}
      label={label}
      isSelected={isSelected}
      onPress={() => onChange(changes)}
    >
      <ThemeProvider theme={{ ...draft, ...changes }}>
        <KeySample />
      </ThemeProvider>
    </ChoiceTile>
  );
  return (
    <>
      <ChoiceSection label={t('themes.editor.shape')}>
        {KEY_SHAPES.map(shape =>
          renderKeyChoice(t(`themes.shape.${shape}`), shape === draft.shape, {
            shape,
          }),
        )}
      </ChoiceSection>
      <ChoiceSection label={t('themes.editor.material')}>
        {MATERIALS.map(material =>
          renderKeyChoice(
            t(`themes.material.${material}`),
            material === draft.material,
            { material },
          ),
        )}
      </ChoiceSection>
      <ChoiceSection label={t('themes.editor.font')}>
        {THEME_FONT_NAMES.map(font => (
          <ChoiceTile
            key={font}
            label={font}
            fontFamily={THEME_FONTS[font].label}
            isSelected={font === draft.font}
            style={styles.fontTile}
            onPress={() => onChange({ font })}
          />
        ))}
      </ChoiceSection>
    </>
  );
});

const styles = StyleSheet.create({
  fontTile: { flexBasis: 'auto' },
});

export default StyleFields;
