import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import AmbulanceIcon from "@hugeicons/core-free-icons/AmbulanceIcon";
import StethoscopeIcon from "@hugeicons/core-free-icons/StethoscopeIcon";

import { GuidanceCard } from "@/components/resources/guidance-card";
import { HelplineList } from "@/components/resources/helpline-list";
import { MedicalNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import guidance from "@/content/alcohol-guidance.json";
import { usePalette } from "@/hooks/use-theme";

export function AlcoholSafetyScreen() {
  const { danger, warning } = usePalette();
  return (
    <Screen header={<ScreenHeader title="Alcohol withdrawal" />}>
      <Text variant="lead">
        If your body depends on alcohol, stopping suddenly can be fatal. Get medical advice before
        you stop or cut down sharply.
      </Text>
      <GuidanceCard icon={AmbulanceIcon} color={danger} {...guidance.emergency} />
      <GuidanceCard icon={Alert02Icon} color={warning} {...guidance.urgent} />
      <HelplineList topics={["emergency", "alcohol_drugs"]} />
      <GuidanceCard icon={StethoscopeIcon} {...guidance.atRisk} />
      <MedicalNotice />
    </Screen>
  );
}
