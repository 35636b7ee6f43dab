import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { WidgetFeed } from '../../../hooks/useWidgetFeed';
import { describeMissingFeed } from './describeMissingFeed';
import WidgetCard, { type WidgetProps } from './WidgetCard';
import WidgetList, { type WidgetListItem } from './WidgetList';

interface CalendarCardProps extends WidgetProps {
  kind: 'events' | 'reminders';
  feed: WidgetFeed<'events' | 'reminders'>;
  items: WidgetListItem[];
  emptyIcon: LucideIcon;
}

const CalendarCard = ({
  cell,
  kind,
  feed: { reading, error },
  items,
  emptyIcon,
}: CalendarCardProps) => {
  const { t } = useTranslation();
  return (
    <WidgetCard
      cell={cell}
      title={t(`widgets.${kind}.title`)}
      updatedAt={error && reading?.updatedAt}
    >
      <WidgetList
        cell={cell}
        items={items.map(({ label, value }) => ({
          label: label || t('widgets.untitled'),
          value,
        }))}
        emptyStatus={
          reading
            ? { icon: emptyIcon, message: t(`widgets.${kind}.empty`) }
            : describeMissingFeed(t, kind, error)
        }
      />
    </WidgetCard>
  );
};

export default CalendarCard;
