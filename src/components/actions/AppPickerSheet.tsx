import type { ComputerApp } from '../../types/query';
import Sheet from '../Sheet';
import AppSearch from './AppSearch';

interface AppPickerSheetProps {
  isOpen: boolean;
  title: string;
  onSelect(app: ComputerApp): void;
  /** Also called after onSelect. */
  onClose(): void;
}

const AppPickerSheet = ({
  isOpen,
  title,
  onSelect,
  onClose,
}: AppPickerSheetProps) => (
  <Sheet isOpen={isOpen} title={title} size="full" onClose={onClose}>
    <AppSearch
      onSelect={app => {
        onSelect(app);
        onClose();
      }}
    />
  </Sheet>
);

export default AppPickerSheet;
