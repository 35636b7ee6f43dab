import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import Section from '../../components/Section';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { CATEGORIES } from '../../types/layout';
import AppsField from './AppsField';
import DraftTextField from './DraftTextField';
import GridSizeField from './GridSizeField';
import IconField from './IconField';
import TintField from './TintField';
import type { LayoutEditor } from './useLayoutEditor';

interface LayoutInspectorProps {
  editor: LayoutEditor;
}

const LayoutInspector = ({
  editor: { layout, editLayout },
}: LayoutInspectorProps) => {
  const { t } = useTranslation();
  return (
    <>
      <IconField
        icon={layout.icon}
        tint={layout.tint}
        onChange={icon => editLayout({ icon })}
      >
        <DraftTextField
          label={t('common.name')}
          value={layout.name}
          error={layout.name.trim() === '' ? t('common.nameRequired') : null}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={name => editLayout({ name }, 'name')}
        />
      </IconField>
      <GridSizeField layout={layout} onChange={editLayout} />
      <AppsField layout={layout} onChange={editLayout} />
      <TintField tint={layout.tint} onChange={tint => editLayout({ tint })} />
      <Section label={t('layoutEditor.field.category')}>
        <ChipGroup>
          {CATEGORIES.map(category => (
            <Chip
              key={category}
              label={t(`layouts.group.${category}`)}
              isSelected={category === layout.category}
              onPress={() => editLayout({ category })}
            />
          ))}
        </ChipGroup>
      </Section>
    </>
  );
};

export default LayoutInspector;
