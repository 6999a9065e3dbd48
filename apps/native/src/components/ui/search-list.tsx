import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Icon } from "./icon";
import { Selectable } from "./selectable";
import { Text } from "./text";
import { TextField } from "./text-field";

type Option = { code: string; name: string };

type SearchListProps = {
  searchLabel: string;
  options: Option[];
  selectedCode: string | undefined;
  noMatchMessage: string;
  onSelect: (code: string) => void;
};

function normalizeForSearch(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .toLowerCase();
}

/** Picks one option by name or code. The selected option is listed first. */
export function SearchList({
  searchLabel,
  options,
  selectedCode,
  noMatchMessage,
  onSelect,
}: SearchListProps) {
  const { muted, accent } = usePalette();
  const [query, setQuery] = useState("");
  const matches = options
    .filter(({ code, name }) =>
      normalizeForSearch(`${name} ${code}`).includes(normalizeForSearch(query)),
    )
    .sort(
      (first, second) => Number(second.code === selectedCode) - Number(first.code === selectedCode),
    );

  return (
    <View className="flex-1 gap-3 px-5 pt-1">
      <TextField
        label={searchLabel}
        placeholder={searchLabel}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        prefix={<Icon icon={Search01Icon} color={muted} size={20} />}
      />
      <FlashList
        data={matches}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text tone="muted" className="p-6 text-center">
            {noMatchMessage}
          </Text>
        }
        renderItem={({ item }) => (
          <Selectable
            label={item.name}
            details={[item.code]}
            isSelected={item.code === selectedCode}
            onPress={() => onSelect(item.code)}
            className="mb-2 min-h-14 flex-row items-center gap-3 rounded-[18px] px-4 py-2"
          >
            <Text variant="label" className="flex-1">
              {item.name}
            </Text>
            <Text variant="smallStrong" tone="muted">
              {item.code}
            </Text>
            {item.code === selectedCode && (
              <Icon icon={Tick02Icon} color={accent} size={20} strokeWidth={2} />
            )}
          </Selectable>
        )}
      />
    </View>
  );
}
