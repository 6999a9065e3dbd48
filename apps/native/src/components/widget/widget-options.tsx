import ViewIcon from "@hugeicons/core-free-icons/ViewIcon";

import type { Habit } from "@/domain/habit";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

import { HabitChips } from "../habit/habit-chips";
import { ListGroup, SwitchRow } from "../ui/list";
import { Notice } from "../ui/notice";
import { Section } from "../ui/section";

type WidgetOptionsProps = { activeHabits: Habit[]; selectedId: string | undefined };

export function WidgetOptions({ activeHabits, selectedId }: WidgetOptionsProps) {
  const isNameVisible = useSettingsStore((settings) => settings.isWidgetNameVisible);

  // The consent is for the habit in the preview, so the widget stops following Home's lead habit.
  function setNameVisible(isWidgetNameVisible: boolean) {
    updateSettings({ isWidgetNameVisible });
    if (selectedId !== undefined) updateSettings({ widgetHabitId: selectedId });
  }

  return (
    <>
      {selectedId === undefined && (
        <Notice tone="warning">
          The habit on your widget was archived or deleted. Choose another.
        </Notice>
      )}
      <Section label="Habit">
        <HabitChips
          habits={activeHabits}
          selectedId={selectedId}
          onSelect={(widgetHabitId) => updateSettings({ widgetHabitId })}
        />
      </Section>
      <ListGroup>
        <SwitchRow
          label="Show the habit’s name"
          description={
            isNameVisible
              ? "Anyone who sees your screen can read it."
              : "The widget doesn’t say what you’re quitting."
          }
          icon={ViewIcon}
          isOn={isNameVisible}
          onChange={setNameVisible}
        />
      </ListGroup>
    </>
  );
}
