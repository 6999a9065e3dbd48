import FavouriteIcon from "@hugeicons/core-free-icons/FavouriteIcon";
import { StackActions, useNavigation } from "@react-navigation/native";
import { CRISIS_RESPONSE } from "@wane/api/plan";
import { Fragment } from "react";
import { View } from "react-native";

import { URGENT_TOPICS } from "@/domain/helplines";
import { useAnnouncement } from "@/hooks/use-announcement";
import { WHITE } from "@/theme/palettes";

import { HelplineList } from "../resources/helpline-list";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { HeroCard } from "../ui/hero-card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

/** Shows the bundled text, which is the same whether the phone or the server flagged the answers. */
export function CrisisReply() {
  const navigation = useNavigation();
  useAnnouncement(CRISIS_RESPONSE.sections[0]?.heading);

  function openResources() {
    navigation.dispatch(
      StackActions.popTo("Main", { screen: "Tabs", params: { screen: "Resources" } }),
    );
  }

  // Only the first item precedes the helplines, which keeps them in view on a small phone.
  return CRISIS_RESPONSE.sections.map(({ heading, items: [firstItem, ...otherItems] }) => (
    <Fragment key={heading}>
      <HeroCard role="alert" aria-live="polite" className="gap-2.5">
        <View className="flex-row items-center gap-2.5">
          <Icon icon={FavouriteIcon} color={WHITE} size={26} />
          <Text role="heading" variant="subtitle" tone="white" className="flex-1">
            {heading}
          </Text>
        </View>
        <Text tone="white">{firstItem}</Text>
      </HeroCard>
      <HelplineList topics={URGENT_TOPICS} />
      <Card>
        {otherItems.map((item) => (
          <Text key={item}>{item}</Text>
        ))}
        <Button label="Open Resources" variant="secondary" onPress={openResources} />
      </Card>
    </Fragment>
  ));
}
