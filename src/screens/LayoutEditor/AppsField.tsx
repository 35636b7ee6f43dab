import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import AppPickerSheet from '../../components/actions/AppPickerSheet';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Toggle from '../../components/Toggle';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectBuiltInLayouts } from '../../store/layouts/selectors';
import type { Layout } from '../../types/layout';
import {
  assignApp,
  listAssignedApps,
  unassignApps,
} from '../../utils/layouts/layoutApps';
import {
  FALLBACK_PATTERN,
  isFallbackLayout,
} from '../../utils/layouts/layoutSelection';

interface AppsFieldProps {
  layout: Layout;
  onChange(layout: Layout): void;
}

const AppsField = ({ layout, onChange }: AppsFieldProps) => {
  const { t } = useTranslation();
  const builtInLayouts = useAppSelector(selectBuiltInLayouts);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const handleFallbackChange = (isFallback: boolean) =>
    onChange(
      isFallback
        ? {
            ...layout,
            appBundleIds: [...layout.appBundleIds, FALLBACK_PATTERN],
          }
        : unassignApps(layout, [FALLBACK_PATTERN]),
    );
  return (
    <Section label={t('layoutEditor.apps.title')}>
      {listAssignedApps(layout, builtInLayouts).map(
        ({ name, patterns }) =>
          name !== null && (
            <ListRow
              key={name}
              title={name}
              style={styles.row}
              trailing={
                <IconButton
                  icon={X}
                  tone="secondary"
                  label={t('layoutEditor.apps.remove', { name })}
                  onPress={() => onChange(unassignApps(layout, patterns))}
                />
              }
            />
          ),
      )}
      <Button
        variant="outlined"
        icon={Plus}
        label={t('layoutEditor.apps.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      <ListRow
        title={t('layoutEditor.apps.fallback')}
        subtitle={t('layoutEditor.apps.fallbackHint')}
        style={styles.row}
        trailing={
          <Toggle
            label={t('layoutEditor.apps.fallback')}
            isOn={isFallbackLayout(layout)}
            onChange={handleFallbackChange}
          />
        }
      />
      <AppPickerSheet
        isOpen={isPickerOpen}
        title={t('layouts.assignTitle')}
        onSelect={app => onChange(assignApp(layout, app))}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.tight },
});

export default AppsField;
