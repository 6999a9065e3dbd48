import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import Shield01Icon from "@hugeicons/core-free-icons/Shield01Icon";
import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { View } from "react-native";

import { AppMark } from "@/components/art/app-mark";
import { Badge } from "@/components/ui/badge";
import { ListGroup, ListRow } from "@/components/ui/list";
import { MedicalNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import legalDocuments from "@/content/legal.json";

export function AboutScreen() {
  const { navigate } = useNavigation();
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<ScreenHeader title="About" />}>
      <View className="items-center gap-2 pt-6 pb-4">
        <AppMark size={104} />
        <Text role="heading" variant="display" className="pt-2">
          Wane
        </Text>
        <Text tone="muted" className="px-4 text-center">
          Count the days, ride out the cravings, and keep it all on your own phone.
        </Text>
        {version !== undefined && (
          <View className="pt-1">
            <Badge label={`Version ${version}`} />
          </View>
        )}
      </View>
      <ListGroup>
        <ListRow
          label={legalDocuments.terms.title}
          icon={File02Icon}
          onPress={() => navigate("Legal", { document: "terms" })}
        />
        <ListRow
          label={legalDocuments.privacy.title}
          icon={Shield01Icon}
          onPress={() => navigate("Legal", { document: "privacy" })}
        />
      </ListGroup>
      <MedicalNotice />
    </Screen>
  );
}
