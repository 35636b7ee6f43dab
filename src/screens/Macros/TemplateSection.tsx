import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectScenes } from '../../store/connection/selectors';
import type { Step } from '../../types/macro';
import GridCell, { CELL_PADDING } from './GridCell';
import { listTemplates } from './templates';

interface TemplateSectionProps {
  columnCount: number;
  onSelect(name: string, steps: Step[]): void;
}

const TemplateSection = ({ columnCount, onSelect }: TemplateSectionProps) => {
  const { t } = useTranslation();
  const scenes = useAppSelector(selectScenes);
  return (
    <Section label={t('macros.templates.title')} style={styles.section}>
      <View style={styles.grid}>
        {listTemplates(t, scenes).map(({ id, icon, tone, steps }) => {
          const name = t(`macros.templates.${id}.name`);
          return (
            <GridCell key={id} columnCount={columnCount}>
              <ListRow
                icon={icon}
                tone={tone}
                title={name}
                subtitle={t(`macros.templates.${id}.description`)}
                style={styles.row}
                onPress={() => onSelect(name, steps)}
              />
            </GridCell>
          );
        })}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  section: { marginTop: SPACING.gutter, marginHorizontal: CELL_PADDING },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  row: { flexGrow: 1 },
});

export default TemplateSection;
