import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppPickerSheet from '../../components/actions/AppPickerSheet';
import AppIcon from '../../components/AppIcon';
import ListRow from '../../components/ListRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLayoutForApp } from '../../store/layouts/selectors';
import type { Condition } from '../../types/macro';

interface FrontAppFieldProps {
  condition: Condition;
  onChange(condition: Condition): void;
}

const FrontAppField = ({
  condition: { equals, appName },
  onChange,
}: FrontAppFieldProps) => {
  const { t } = useTranslation();
  const layout = useAppSelector(state => selectLayoutForApp(state, equals));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        title={appName || equals || t('macros.condition.frontApp.choose')}
        leading={<AppIcon bundleId={equals} layout={layout} size={40} />}
        onPress={() => setIsPickerOpen(true)}
      />
      <AppPickerSheet
        isOpen={isPickerOpen}
        title={t('macros.condition.frontApp.choose')}
        onSelect={({ bundleId, name }) =>
          onChange({ field: 'frontApp', equals: bundleId, appName: name })
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};

export default FrontAppField;
