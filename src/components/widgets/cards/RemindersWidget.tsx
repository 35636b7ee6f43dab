import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useWidgetFeed } from '../../../hooks/useWidgetFeed';
import CalendarCard from './CalendarCard';
import { describeDueDate } from './describeCalendarTimes';
import { useTimeContext } from './useTimeContext';
import type { WidgetProps } from './WidgetCard';

const RemindersWidget = ({ cell }: WidgetProps) => {
  const context = useTimeContext();
  const feed = useWidgetFeed('reminders');
  const items = (feed.reading?.value ?? []).map(reminder => ({
    label: reminder.title,
    value: describeDueDate(reminder, context),
  }));
  return (
    <CalendarCard
      cell={cell}
      kind="reminders"
      feed={feed}
      items={items}
      emptyIcon={CircleCheck}
    />
  );
};

export default RemindersWidget;
