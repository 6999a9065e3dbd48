import { ScreenFrame } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SearchList } from "@/components/ui/search-list";
import { REGIONS } from "@/domain/helplines";
import { useHelplineRegion } from "@/hooks/use-helplines";
import type { ScreenProps } from "@/navigation/routes";
import { updateSettings } from "@/stores/settings-store";

// A code that no bundled region has, for a user whose device names a country they are not in.
const UNLISTED_OPTION = { code: "ZZ", name: "Somewhere else" };

export function RegionScreen({ navigation }: ScreenProps<"Region">) {
  const region = useHelplineRegion();
  const sortedRegions = [...REGIONS].sort((first, second) => (first.name < second.name ? -1 : 1));

  function selectRegion(helplineRegion: string) {
    updateSettings({ helplineRegion });
    navigation.goBack();
  }

  return (
    <ScreenFrame header={<ScreenHeader title="Your region" />}>
      <SearchList
        searchLabel="Search regions"
        options={[...sortedRegions, UNLISTED_OPTION]}
        selectedCode={region?.code}
        noMatchMessage="Wane has no numbers for that region. In danger, call your local emergency number. For a helpline, visit findahelpline.com."
        onSelect={selectRegion}
      />
    </ScreenFrame>
  );
}
