import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import StarIcon from "@hugeicons/core-free-icons/StarIcon";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getHabitName, type Habit } from "@/domain/habit";
import { useHabitActions } from "@/hooks/use-habit-actions";
import { useLeadHabit } from "@/hooks/use-habits";
import { useShowToast } from "@/hooks/use-show-toast";
import { updateSettings } from "@/stores/settings-store";

import { ConfirmDialog } from "../ui/confirm-dialog";
import { IconButton } from "../ui/icon-button";
import { ListGroup, ListRow } from "../ui/list";
import { Sheet, useSheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { useEditGuard } from "./use-edit-guard";

export function HabitMenu({ habit }: { habit: Habit }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { archive, remove } = useHabitActions(habit.id);
  const { guardEdit, readOnlyDialog } = useEditGuard(habit.id);
  const [isOpen, setIsOpen] = useState(false);
  const sheet = useSheet(() => setIsOpen(false));
  const [question, setQuestion] = useState<"archive" | "delete" | null>(null);
  const isLead = useLeadHabit()?.id === habit.id;
  const isActive = habit.status === "active";
  const name = getHabitName(habit);

  const edit = () => guardEdit(() => navigation.navigate("EditHabit", { habitId: habit.id }));

  function showFirst() {
    updateSettings({ leadHabitId: habit.id });
    showToast("Shown first on Home.");
  }

  return (
    <>
      <IconButton label="More actions" icon={MoreHorizontalIcon} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet controller={sheet} label="More actions">
          <Text role="heading" variant="subtitle">
            {name}
          </Text>
          <ListGroup>
            {isActive && (
              <ListRow
                label="Edit"
                icon={PencilEdit02Icon}
                onPress={() => sheet.dismiss().then(edit)}
              />
            )}
            {isActive && !isLead && (
              <ListRow
                label="Show first on Home"
                icon={StarIcon}
                onPress={() => sheet.dismiss().then(showFirst)}
              />
            )}
            {isActive && (
              <ListRow
                label="Archive"
                icon={Archive02Icon}
                onPress={() => sheet.dismiss().then(() => setQuestion("archive"))}
              />
            )}
            <ListRow
              label="Delete"
              icon={Delete02Icon}
              isDanger
              onPress={() => sheet.dismiss().then(() => setQuestion("delete"))}
            />
          </ListGroup>
        </Sheet>
      )}
      {question === "archive" && (
        <ConfirmDialog
          title={`Archive ${name}?`}
          message="This ends the current streak and keeps all your history. Restoring it starts a new streak."
          confirmLabel="Archive habit"
          onConfirm={() => archive() && navigation.goBack()}
          onClose={() => setQuestion(null)}
        />
      )}
      {question === "delete" && (
        <ConfirmDialog
          isDestructive
          title={`Delete ${name}?`}
          message="Its streaks, cravings and plan will be erased from this phone. This can’t be undone."
          confirmLabel="Delete habit"
          onConfirm={remove}
          onClose={() => setQuestion(null)}
        />
      )}
      {readOnlyDialog}
    </>
  );
}
