import type { LucideIcon } from 'lucide-react-native';
import { GENERATED_ICONS } from './controlIcons.generated';

/** The icons that a control or a layout can name. scripts/control-icons.txt lists them. */
export const CONTROL_ICONS: Record<string, LucideIcon | undefined> =
  // Without a prototype, a name such as "constructor" finds no icon.
  Object.assign(Object.create(null), GENERATED_ICONS);
