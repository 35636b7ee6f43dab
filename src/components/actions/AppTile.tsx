import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLayoutForApp } from '../../store/layouts/selectors';
import AppIcon from '../AppIcon';

interface AppTileProps {
  bundleId: string;
}

const AppTile = ({ bundleId }: AppTileProps) => {
  const layout = useAppSelector(state => selectLayoutForApp(state, bundleId));
  return <AppIcon bundleId={bundleId} layout={layout} size={40} />;
};

export default AppTile;
