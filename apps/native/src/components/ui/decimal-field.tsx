import { useMaskedInputProps } from "react-native-mask-input";

import { TextField, type TextFieldProps } from "./text-field";

// Drops a pasted currency sign and keeps the rest, so that the parser judges what was typed.
// The library's own number mask reads "10" as ten cents.
const createMask = (text = "") => Array.from(text, () => /[^\p{Sc}]/u);

type DecimalFieldProps = Omit<TextFieldProps, "onChangeText"> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function DecimalField({ value, onChangeText, ...props }: DecimalFieldProps) {
  const masked = useMaskedInputProps({
    value,
    mask: createMask,
    onChangeText: (text) => onChangeText(text),
  });
  return (
    <TextField
      keyboardType="decimal-pad"
      isFigure
      value={masked.value}
      onChangeText={masked.onChangeText}
      {...props}
    />
  );
}
