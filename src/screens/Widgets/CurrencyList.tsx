import { useMemo, useState } from 'react';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import SearchList from '../../components/actions/SearchList';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectWidgetReadings } from '../../store/widgets/selectors';
import { getCurrencyName } from '../../utils/widgets/rates';
import { filterByQuery } from '../../utils/text';

interface CurrencyListProps {
  selectedCodes: string[];
  /** At this count, only the selected currencies can be pressed. */
  maxSelectedCount?: number;
  onPress(code: string): void;
}

/** The currencies of the rate table. Those that were selected when it opened come first. */
const CurrencyList = ({
  selectedCodes,
  maxSelectedCount = Infinity,
  onPress,
}: CurrencyListProps) => {
  const { t, i18n } = useTranslation();
  const table = useAppSelector(selectWidgetReadings).rates?.value;
  const [initialCodes] = useState(selectedCodes);
  const [query, setQuery] = useState('');
  const currencies = useMemo(
    () =>
      [...new Set([...initialCodes, ...Object.keys(table ?? {}).sort()])].map(
        code => ({
          code,
          name: getCurrencyName(code, i18n.language),
        }),
      ),
    [initialCodes, table, i18n.language],
  );
  const isFull = selectedCodes.length >= maxSelectedCount;

  return (
    <SearchList
      placeholder={t('widgets.rates.search')}
      query={query}
      items={filterByQuery(
        currencies,
        query,
        ({ code, name = '' }) => `${code} ${name}`,
      )}
      header={
        (isFull || !table) && (
          <Notice
            tone="neutral"
            message={
              isFull
                ? t('widgets.rates.limit', { amount: maxSelectedCount })
                : t('widgets.rates.noTable')
            }
          />
        )
      }
      renderItem={({ code, name }) => {
        const isSelected = selectedCodes.includes(code);
        return (
          <ListRow
            title={code}
            subtitle={name}
            isSelected={isSelected}
            isDisabled={isFull && !isSelected}
            trailing={isSelected ? <Icon icon={Check} tone="accent" /> : null}
            onPress={() => onPress(code)}
          />
        );
      }}
      onQueryChange={setQuery}
    />
  );
};

export default CurrencyList;
