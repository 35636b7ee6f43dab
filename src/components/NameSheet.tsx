import NameForm from './NameForm';
import Sheet from './Sheet';

interface NameSheetProps {
  isOpen: boolean;
  title: string;
  name: string;
  onSubmit(name: string): void;
  /** Also called before onSubmit. */
  onClose(): void;
}

const NameSheet = ({
  isOpen,
  title,
  name,
  onSubmit,
  onClose,
}: NameSheetProps) => (
  <Sheet isOpen={isOpen} title={title} onClose={onClose}>
    <NameForm
      initialName={name}
      onSubmit={newName => {
        onClose();
        onSubmit(newName);
      }}
    />
  </Sheet>
);

export default NameSheet;
