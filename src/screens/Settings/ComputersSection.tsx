import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import MenuSheet, { type MenuSheetItem } from '../../components/MenuSheet';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToast } from '../../hooks/useToast';
import {
  selectActiveComputer,
  selectComputers,
} from '../../store/computers/selectors';
import { forgetComputer } from '../../store/computers/thunks';
import { updateSettings } from '../../store/settings/slice';
import type { Computer } from '../../types/computer';
import PairedComputerRow from './PairedComputerRow';

const ComputersSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const computers = useAppSelector(selectComputers);
  const activeId = useAppSelector(selectActiveComputer)?.id;
  const [selected, setSelected] = useState<Computer | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'forget' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const handleSelect = (computer: Computer) => {
    setSelected(computer);
    setOpenSheet('menu');
  };

  const handleForget = async (computer: Computer) => {
    closeSheet();
    try {
      await dispatch(forgetComputer(computer));
    } catch {
      showToast({ message: t('settings.computers.forgetFailed') });
      return;
    }
    if (computers.length === 1) {
      navigation.reset({ routes: [{ name: 'Pairing' }] });
    }
  };

  const createSwitchItem = ({ id }: Computer): MenuSheetItem => ({
    label: t('settings.computers.switch'),
    icon: ArrowLeftRight,
    onSelect: () => dispatch(updateSettings({ activeComputerId: id })),
  });
  const forgetItem: MenuSheetItem = {
    label: t('settings.computers.forget'),
    icon: Unlink,
    tone: 'danger',
    onSelect: () => setOpenSheet('forget'),
  };

  return (
    <Section label={t('settings.computers.title')}>
      {computers.map(computer => (
        <PairedComputerRow
          key={computer.id}
          computer={computer}
          isActive={computer.id === activeId}
          onPress={handleSelect}
        />
      ))}
      <Button
        variant="outlined"
        icon={Plus}
        label={t('settings.computers.add')}
        onPress={() => navigation.navigate('Pairing')}
      />
      {selected && (
        <>
          <MenuSheet
            isOpen={openSheet === 'menu'}
            title={selected.name}
            items={
              selected.id === activeId
                ? [forgetItem]
                : [createSwitchItem(selected), forgetItem]
            }
            onClose={closeSheet}
          >
            <Text tone="secondary" style={styles.address}>
              {t('settings.computers.address', { host: selected.host })}
            </Text>
          </MenuSheet>
          <ConfirmSheet
            isOpen={openSheet === 'forget'}
            title={t('settings.computers.forgetTitle', { name: selected.name })}
            message={t('settings.computers.forgetMessage')}
            confirmLabel={t('settings.computers.forget')}
            onConfirm={() => handleForget(selected)}
            onCancel={closeSheet}
          />
        </>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  address: { textAlign: 'center' },
});

export default ComputersSection;
