import { Card } from "../ui/card";
import type { IconSource } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { Text } from "../ui/text";

export function TipCard({ icon, text }: { icon: IconSource; text: string }) {
  return (
    <Card className="flex-row items-center rounded-[24px] p-3">
      <IconTile icon={icon} />
      <Text className="flex-1">{text}</Text>
    </Card>
  );
}
