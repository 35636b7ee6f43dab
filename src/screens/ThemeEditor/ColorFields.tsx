import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/design';
import { SWATCHES } from '../../constants/swatches';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useStableCallback } from '../../hooks/useStableCallback';
import { COLOR_ROLES, type ColorRole } from '../../types/theme';
import ChoiceSection from './ChoiceSection';
import ChoiceTile from './ChoiceTile';
import ColorPicker from './ColorPicker';
import HexField from './HexField';
import Swatches from './Swatches';
import type { ThemeEditor } from './useThemeEditor';

interface ColorFieldsProps {
  editor: ThemeEditor;
}

/** The four colors, and the picker, swatches and hex field of the selected one. */
const ColorFields = ({ editor: { draft, setColor } }: ColorFieldsProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedRole, setSelectedRole] = useState<ColorRole>('accent');
  const color = draft.colors[selectedRole];
  const swatches = SWATCHES[selectedRole];
  const handleChange = useStableCallback(
    (changedColor: string, mergeKey?: string) =>
      setColor(selectedRole, changedColor, mergeKey),
  );
  return (
    <View style={styles.fields}>
      <ChoiceSection label={t('themes.editor.colors')}>
        {COLOR_ROLES.map(role => (
          <ChoiceTile
            key={role}
            label={t(`themes.editor.role.${role}`)}
            isSelected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          >
            <View
              style={[styles.sample, { backgroundColor: draft.colors[role] }]}
            />
          </ChoiceTile>
        ))}
      </ChoiceSection>
      <View key={selectedRole}>
        <ColorPicker color={color} onChange={handleChange} />
        <Swatches
          colors={swatches}
          selectedColor={swatches.find(swatch => swatch === color)}
          onSelect={handleChange}
        />
        <HexField
          color={color}
          onChange={typedColor =>
            handleChange(typedColor, `hex:${selectedRole}`)
          }
        />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  fields: { gap: SPACING.gap },
  sample: {
    height: 30,
    marginHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADIUS.segment,
    borderColor: colors.track,
  },
}));

export default ColorFields;
