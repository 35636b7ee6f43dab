import { memo } from 'react';
import { Image } from 'react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import { CONTROL_ICONS } from '../constants/controlIcons';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectAppIcon } from '../store/connection/selectors';
import type { Layout } from '../types/layout';
import IconTile from './IconTile';

interface AppIconProps {
  /** The default is the layout's first app. */
  bundleId?: string;
  layout?: Layout;
  size: number;
}

/** The icon that the computer sent for an app, else the layout's icon and tint. */
const AppIcon = memo(({ bundleId, layout, size }: AppIconProps) => {
  const uri = useAppSelector(state =>
    selectAppIcon(state, bundleId ?? layout?.appBundleIds[0] ?? ''),
  );
  return uri ? (
    <Image aria-hidden source={{ uri }} style={{ width: size, height: size }} />
  ) : (
    <IconTile
      icon={CONTROL_ICONS[layout?.icon ?? ''] ?? AppWindow}
      tone={layout?.tint}
      size={size}
    />
  );
});

export default AppIcon;
