import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";
import Download01Icon from "@hugeicons/core-free-icons/Download01Icon";
import ViewIcon from "@hugeicons/core-free-icons/ViewIcon";

import { EmptyState } from "../ui/empty-state";
import { IconTile } from "../ui/icon-tile";
import { ListGroup } from "../ui/list";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { FactRow } from "./fact-row";
import { FileScene } from "./file-scene";

/** Before a file is chosen, and after one is refused. */
export function RestoreIntro({ errorMessage }: { errorMessage: string | null }) {
  if (errorMessage !== null) {
    return (
      <EmptyState
        illustration={<FileScene icon={Alert02Icon} />}
        title="That file didn’t open."
        message="Nothing on this phone has changed."
      >
        <Notice tone="danger">{errorMessage}</Notice>
      </EmptyState>
    );
  }

  return (
    <>
      <FileScene icon={Download01Icon} />
      <Text role="heading" variant="title" className="pt-2">
        Pick up where you left off.
      </Text>
      <Text tone="muted">Choose a file that Wane exported, on this phone or your last one.</Text>
      <ListGroup>
        <FactRow
          tile={<IconTile icon={ViewIcon} size={40} />}
          title="You see what it holds first"
          description="Nothing changes until you confirm."
        />
        <FactRow
          tile={<IconTile icon={Calendar03Icon} size={40} />}
          title="Your streaks kept counting"
          description="Each one runs from its own start date."
        />
        <FactRow
          tile={<IconTile icon={CrownIcon} size={40} />}
          title="Premium comes from the store"
          description="Use Restore purchases in Settings."
        />
      </ListGroup>
    </>
  );
}
