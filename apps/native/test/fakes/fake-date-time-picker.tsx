import { TextInput } from "react-native";

/** Takes local time as text, such as "2027-01-05T09:00". */
export function FakeDateTimePicker({ onChange, onClose }) {
  return (
    <TextInput
      aria-label="Date and time picker"
      onChangeText={(text) => {
        onChange(new Date(text).getTime());
        onClose();
      }}
    />
  );
}
