import CloudIcon from "@hugeicons/core-free-icons/CloudIcon";
import { hide } from "expo-splash-screen";
import { useEffect } from "react";

import { URGENT_TOPICS } from "@/domain/helplines";
import { useHelplineRegion } from "@/hooks/use-helplines";

import { IconScene } from "../art/night-scene";
import { HelplineRow } from "../resources/helpline-row";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { ListGroup } from "../ui/list";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

/** Needs neither the database nor navigation, and still offers the urgent helplines. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  const helplines = useHelplineRegion()?.helplines.filter(({ topic }) =>
    URGENT_TOPICS.includes(topic),
  );
  useEffect(() => hide(), []);

  return (
    <Screen>
      <EmptyState
        illustration={<IconScene icon={CloudIcon} height={190} />}
        title={title}
        message={message}
      >
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
      {helplines && (
        <Section label="If you need someone now">
          <ListGroup>
            {helplines.map((helpline) => (
              <HelplineRow key={helpline.topic + helpline.number} helpline={helpline} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
