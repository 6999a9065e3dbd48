import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const LINKS = [
  { label: "Terms", document: "terms" },
  { label: "Privacy", document: "privacy" },
] as const;

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <View className="flex-row justify-center">
      {LINKS.map(({ label, document }) => (
        <Touchable
          key={document}
          role="link"
          label={label}
          onPress={() => navigation.navigate("Legal", { document })}
          className="min-h-11 justify-center px-3"
        >
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.5} className="underline">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
