import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { ScreenFrame } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SearchList } from "@/components/ui/search-list";
import { CURRENCIES } from "@/domain/currency";
import { useFormat } from "@/hooks/use-format";
import type { ScreenProps } from "@/navigation/routes";
import { updateSettings } from "@/stores/settings-store";

export function CurrencyScreen({ navigation }: ScreenProps<"Currency">) {
  const format = useFormat();

  function selectCurrency(currency: string) {
    updateSettings({ currency });
    navigation.goBack();
  }

  return (
    <ScreenFrame header={<ScreenHeader title="Currency" />}>
      <View className="px-5 pb-2">
        <Notice>Changing the currency relabels your amounts. It doesn’t convert them.</Notice>
      </View>
      <SearchList
        searchLabel="Search currencies"
        options={CURRENCIES}
        selectedCode={format.currency}
        noMatchMessage="No currency matches. Try its name or its three-letter code."
        onSelect={selectCurrency}
      />
    </ScreenFrame>
  );
}
