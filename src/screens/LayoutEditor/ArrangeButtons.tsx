import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import LeftToRight from '../../components/LeftToRight';
import Section from '../../components/Section';
import { RADIUS } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { ARRANGE_COMMANDS } from './arrangeCommands';
import type { ControlFieldProps } from './controlFieldProps';

/** Moves and resizes a control without dragging. */
const ArrangeButtons = ({ editor, control }: ControlFieldProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section label={t('layoutEditor.arrange.title')}>
      <LeftToRight style={styles.buttons}>
        {ARRANGE_COMMANDS.map(({ name, icon, applyTo }) => {
          const result = applyTo(editor.layout, control);
          return (
            <View key={name} style={styles.button}>
              <IconButton
                icon={icon}
                label={t(`layoutEditor.arrange.${name}`)}
                isDisabled={!result}
                onPress={() => editor.applyArrangement(result)}
              />
            </View>
          );
        })}
      </LeftToRight>
    </Section>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  button: { width: '25%', alignItems: 'center' },
}));

export default ArrangeButtons;
