import { useState } from 'react';
import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectMissingSetting,
  selectWidgetConfigs,
} from '../../store/widgets/selectors';
import { updateWidgetSettings } from '../../store/widgets/settingsSlice';
import CurrencyList from './CurrencyList';
import WidgetPreview from './WidgetPreview';

const MAX_CURRENCY_COUNT = 6;

const RatesSection = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { baseCurrency, currencies } =
    useAppSelector(selectWidgetConfigs).rates.settings;
  const hasSource = useAppSelector(
    state => selectMissingSetting(state, 'rates') === null,
  );
  const [openSheet, setOpenSheet] = useState<
    'currencies' | 'baseCurrency' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);

  const toggleCurrency = (code: string) => {
    const toggled = currencies.includes(code)
      ? currencies.filter(currency => currency !== code)
      : [...currencies, code];
    dispatch(
      updateWidgetSettings({
        kind: 'rates',
        settings: { currencies: toggled },
      }),
    );
  };

  const selectBaseCurrency = (code: string) => {
    // The price of the base currency is always 1, so the previous base replaces it in the list.
    const swapped = new Set(
      currencies.map(currency => (currency === code ? baseCurrency : currency)),
    );
    dispatch(
      updateWidgetSettings({
        kind: 'rates',
        settings: { baseCurrency: code, currencies: [...swapped] },
      }),
    );
    closeSheet();
  };

  return (
    <Section label={t('widgets.rates.name')}>
      {hasSource && <WidgetPreview kind="rates" />}
      <ListRow
        icon={Coins}
        tone="accent"
        title={t('widgets.rates.currencies')}
        subtitle={currencies.join(', ')}
        onPress={() => setOpenSheet('currencies')}
      />
      <ListRow
        icon={Banknote}
        tone="accent"
        title={t('widgets.rates.baseCurrency')}
        subtitle={baseCurrency}
        onPress={() => setOpenSheet('baseCurrency')}
      />
      <Sheet
        isOpen={openSheet === 'currencies'}
        size="full"
        title={t('widgets.rates.currencies')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <CurrencyList
          selectedCodes={currencies}
          maxSelectedCount={MAX_CURRENCY_COUNT}
          onPress={toggleCurrency}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'baseCurrency'}
        size="full"
        title={t('widgets.rates.baseCurrency')}
        onClose={closeSheet}
      >
        <CurrencyList
          selectedCodes={[baseCurrency]}
          onPress={selectBaseCurrency}
        />
      </Sheet>
    </Section>
  );
};

export default RatesSection;
