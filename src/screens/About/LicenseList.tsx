import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import LeftToRight from '../../components/LeftToRight';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/design';
import licenses from './licenses.generated.json';

const LicenseList = () => {
  const { t } = useTranslation();
  const [selected, setSelected] = useState(licenses[0]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Section label={t('settings.about.licenses')}>
      <Card style={styles.card}>
        {licenses.map(license => (
          <Touchable
            key={license.name}
            style={styles.row}
            onPress={() => {
              setSelected(license);
              setIsOpen(true);
            }}
          >
            <Text style={styles.name}>{license.name}</Text>
            <Text variant="caption" tone="secondary">
              {license.spdxId}
            </Text>
          </Touchable>
        ))}
      </Card>
      <Sheet
        isOpen={isOpen}
        title={selected.name}
        onClose={() => setIsOpen(false)}
      >
        <LeftToRight>
          <Text variant="caption" tone="secondary">
            {selected.text}
          </Text>
        </LeftToRight>
      </Sheet>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.tight },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  name: { flexShrink: 1 },
});

export default LicenseList;
