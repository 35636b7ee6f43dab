import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Coins from 'lucide-react-native/icons/coins';
import Cpu from 'lucide-react-native/icons/cpu';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { WidgetKind } from '../../types/widget';
import type { ToneName } from '../../utils/tokens';

/** A widget without a tone has an untinted card. */
export const WIDGET_APPEARANCE: Record<
  WidgetKind,
  { icon: LucideIcon; tone?: ToneName }
> = {
  clock: { icon: Clock },
  weather: { icon: CloudSun, tone: 'blue' },
  prayer: { icon: MoonStar, tone: 'purple' },
  events: { icon: Calendar, tone: 'green' },
  rates: { icon: Coins, tone: 'accent' },
  stats: { icon: Cpu },
  reminders: { icon: ListChecks, tone: 'orange' },
};
