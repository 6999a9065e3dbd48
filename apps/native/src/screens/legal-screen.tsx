import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import Shield01Icon from "@hugeicons/core-free-icons/Shield01Icon";

import { IconScene } from "@/components/art/night-scene";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import legalDocuments from "@/content/legal.json";
import type { ScreenProps } from "@/navigation/routes";

const ICONS = { terms: File02Icon, privacy: Shield01Icon };

export function LegalScreen({ route }: ScreenProps<"Legal">) {
  const { document } = route.params;
  const { title, summary, sections } = legalDocuments[document];

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <IconScene icon={ICONS[document]} height={170} />
      <Text variant="lead" className="px-1 py-1.5">
        {summary}
      </Text>
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading} title={heading} className="gap-2">
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="muted">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
