import type { LucideIcon } from 'lucide-react-native';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Split from 'lucide-react-native/icons/split';
import Timer from 'lucide-react-native/icons/timer';
import Type from 'lucide-react-native/icons/type';
import Zap from 'lucide-react-native/icons/zap';
import type { Tint } from '../../types/layout';
import type { StepType } from '../../types/macro';

export const STEP_APPEARANCE: Record<
  StepType,
  { icon: LucideIcon; tone: Tint }
> = {
  key: { icon: Keyboard, tone: 'blue' },
  text: { icon: Type, tone: 'green' },
  pause: { icon: Timer, tone: 'orange' },
  action: { icon: Zap, tone: 'red' },
  if: { icon: GitBranch, tone: 'purple' },
  else: { icon: Split, tone: 'purple' },
  end: { icon: CornerDownRight, tone: 'purple' },
};
