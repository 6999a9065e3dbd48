import { cn } from "heroui-native/utils";
import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Text } from "./text";

export function getFieldClassName(hasError: boolean, isFocused: boolean): string {
  const idleBorder = isFocused ? "border-accent" : "border-border";
  return `min-h-14 rounded-[18px] border bg-surface px-4 ${hasError ? "border-danger" : idleBorder}`;
}

export type TextFieldProps = TextInputProps & {
  /** The accessible name. `Section` shows a visible label and the error. */
  label: string;
  hasError?: boolean;
  isFigure?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
};

export function TextField({
  label,
  hasError = false,
  isFigure,
  prefix,
  suffix,
  className,
  ...props
}: TextFieldProps) {
  const { muted, accent } = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={cn(
        getFieldClassName(hasError, isFocused),
        !props.multiline && "flex-row items-center gap-2",
      )}
    >
      {prefix}
      <TextInput
        aria-label={label}
        placeholderTextColor={muted}
        selectionColor={accent}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={cn(
          "min-h-11 min-w-0 px-0 py-3 text-foreground web:outline-none",
          isFigure ? "font-figure text-[19px]" : "font-medium text-[16px]",
          !props.multiline && "flex-1",
          className,
        )}
        style={{ fontVariant: ["lining-nums"] }}
        {...props}
      />
      {suffix}
    </View>
  );
}

type NoteFieldProps = Omit<TextFieldProps, "maxLength"> & { value: string; maxLength: number };

/** Counts past `maxLength` and leaves the refusal to validation, so pasted text is never cut. */
export function NoteField({ maxLength, ...props }: NoteFieldProps) {
  const isTooLong = props.value.trim().length > maxLength;
  return (
    <TextField
      multiline
      textAlignVertical="top"
      hasError={isTooLong}
      className="max-h-40 min-h-16"
      suffix={
        <Text variant="small" tone={isTooLong ? "danger" : "muted"} className="self-end pb-2.5">
          {props.value.length} / {maxLength}
        </Text>
      }
      {...props}
    />
  );
}
