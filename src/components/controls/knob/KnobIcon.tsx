import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { CONTROL_ICONS } from '../../../constants/controlIcons';
import { useTokens } from '../../../hooks/useTokens';
import type { Control } from '../../../types/layout';
import Icon from '../../Icon';

interface KnobIconProps {
  control: Control;
  capDiameter: number;
}

/** An endless knob has no value, so its cap shows an icon while it rests. */
const KnobIcon = ({ control, capDiameter }: KnobIconProps) => (
  <Icon
    icon={CONTROL_ICONS[control.icon ?? ''] ?? RotateCw}
    size={capDiameter * 0.28}
    color={useTokens().deck.key.hint}
  />
);

export default KnobIcon;
