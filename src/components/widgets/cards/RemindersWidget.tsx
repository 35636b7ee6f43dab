import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../constants/time';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useWidgetFeed } from '../../../hooks/useWidgetFeed';
import { describeDueDate } from './describeCalendarTimes';
import { describeMissingFeed } from './describeMissingFeed';
import WidgetCard, { type WidgetProps } from './WidgetCard';
import WidgetList from './WidgetList';

const RemindersWidget = ({ cell }: WidgetProps) => {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const timeFormat = useTimeFormat();
  const { reading, error } = useWidgetFeed('reminders');
  const items = (reading?.value ?? []).map(reminder => ({
    label: reminder.title || t('widgets.untitled'),
    value: describeDueDate(reminder, { t, timeFormat, nowMs }),
  }));
  return (
    <WidgetCard
      cell={cell}
      title={t('widgets.reminders.name')}
      updatedAt={error && reading?.updatedAt}
    >
      <WidgetList
        cell={cell}
        items={items}
        emptyStatus={
          reading
            ? { icon: CircleCheck, message: t('widgets.reminders.empty') }
            : describeMissingFeed(t, 'reminders', error)
        }
      />
    </WidgetCard>
  );
};

export default RemindersWidget;
