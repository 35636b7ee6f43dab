import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useRuntime } from '../../hooks/useRuntime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { updateSettings } from '../../store/settings/slice';
import type { Address, DiscoveredComputer } from '../../types/computer';
import type { ScreenProps } from '../../types/navigation';
import { listAddresses } from '../../utils/address';
import AddressSheet from './AddressSheet';
import Checklist from './Checklist';
import CodeSheet from './CodeSheet';
import DiscoveredComputerRow from './DiscoveredComputerRow';
import DiscoveryHeader from './DiscoveryHeader';
import SkeletonRows from './SkeletonRows';
import { useDiscovery } from './useDiscovery';
import { usePairing } from './usePairing';

const PairingScreen = ({ navigation }: ScreenProps<'Pairing'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useRuntime().services;
  const { isLandscape, isTablet } = useWindowLayout();
  const { status, computers, restartScan } = useDiscovery();
  const [isAddressSheetOpen, setIsAddressSheetOpen] = useState(false);
  const openDeck = () => navigation.reset({ routes: [{ name: 'Deck' }] });
  const pairing = usePairing(openDeck);

  const handlePair = (computer: DiscoveredComputer) =>
    pairing.requestCode({
      name: computer.name,
      addresses: listAddresses(computer),
    });

  const handleConnect = (activeComputerId: string) => {
    dispatch(updateSettings({ activeComputerId }));
    openDeck();
  };

  const handleSubmitAddress = (address: Address) => {
    setIsAddressSheetOpen(false);
    pairing.requestCode({ name: address.host, addresses: [address] });
  };

  const columnStyle = [styles.column, isLandscape && styles.landscapeColumn];
  return (
    <Screen
      title=""
      bottomBar={
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('pairing.address.open')}
            onPress={() => setIsAddressSheetOpen(true)}
          />
          {status === 'empty' && (
            <Button label={t('common.retry')} onPress={restartScan} />
          )}
          {status === 'denied' && (
            <Button
              label={t('common.openSettings')}
              onPress={device.openAppSettings}
            />
          )}
        </ButtonRow>
      }
    >
      <ScrollContent
        contentContainerStyle={[
          styles.content,
          (isLandscape || isTablet || status === 'denied') && styles.centered,
          isLandscape && styles.landscape,
        ]}
      >
        <View style={columnStyle}>
          <DiscoveryHeader status={status} />
        </View>
        {(status === 'searching' || status === 'found') && (
          <Section label={t('pairing.listLabel')} style={columnStyle}>
            {status === 'searching' && <SkeletonRows />}
            {computers.map(computer => (
              <DiscoveredComputerRow
                key={computer.id}
                computer={computer}
                onPair={handlePair}
                onConnect={handleConnect}
              />
            ))}
          </Section>
        )}
        {status === 'empty' && (
          <View style={columnStyle}>
            <Checklist />
          </View>
        )}
      </ScrollContent>
      <AddressSheet
        isOpen={isAddressSheetOpen}
        onSubmit={handleSubmitAddress}
        onClose={() => setIsAddressSheetOpen(false)}
      />
      <CodeSheet pairing={pairing} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center' },
  centered: { justifyContent: 'center' },
  landscape: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: 440 },
  landscapeColumn: { flexShrink: 1 },
});

export default PairingScreen;
