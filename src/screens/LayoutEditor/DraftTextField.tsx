import type { ComponentProps } from 'react';
import TextField from '../../components/TextField';
import { useImmediateText } from '../../hooks/useImmediateText';

interface DraftTextFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText(text: string): void;
}

/** A field whose value is part of the draft, which reaches a sheet one render late. */
const DraftTextField = ({
  value,
  onChangeText,
  ...fieldProps
}: DraftTextFieldProps) => {
  const [text, setText] = useImmediateText(value, onChangeText);
  return (
    <TextField
      enterKeyHint="done"
      {...fieldProps}
      value={text}
      onChangeText={setText}
    />
  );
};

export default DraftTextField;
