import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useWidgetFeed } from '../../../hooks/useWidgetFeed';
import { selectWidgetConfigs } from '../../../store/widgets/selectors';
import { calculatePrice, formatPrice } from '../../../utils/widgets/rates';
import { describeMissingFeed } from './describeMissingFeed';
import WidgetCard, { type WidgetProps } from './WidgetCard';
import WidgetList from './WidgetList';
import WidgetMessage from './WidgetMessage';

const RatesWidget = ({ cell }: WidgetProps) => {
  const { t, i18n } = useTranslation();
  const { baseCurrency, currencies } =
    useAppSelector(selectWidgetConfigs).rates.settings;
  const { reading, error } = useWidgetFeed('rates');
  const items = currencies.map(currency => {
    const price = calculatePrice(reading?.value ?? {}, currency, baseCurrency);
    return {
      label: currency,
      value:
        price === null ? '–' : formatPrice(price, baseCurrency, i18n.language),
    };
  });
  return (
    <WidgetCard
      cell={cell}
      title={t('widgets.rates.title')}
      updatedAt={reading?.updatedAt}
    >
      {reading ? (
        <WidgetList
          cell={cell}
          items={items}
          emptyStatus={{ icon: Banknote, message: t('widgets.rates.empty') }}
          hasShortLabels
        />
      ) : (
        <WidgetMessage
          cell={cell}
          {...describeMissingFeed(t, 'rates', error)}
        />
      )}
    </WidgetCard>
  );
};

export default RatesWidget;
