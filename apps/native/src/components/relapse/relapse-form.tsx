import Call02Icon from "@hugeicons/core-free-icons/Call02Icon";
import Plant02Icon from "@hugeicons/core-free-icons/Plant02Icon";
import { useNavigation } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";

import { MAX_NOTE_LENGTH } from "@/domain/craving";
import { getHabitName, type Habit } from "@/domain/habit";
import { URGENT_TOPICS } from "@/domain/helplines";
import { getStreakDays } from "@/domain/streak";
import { validateNote } from "@/domain/validation";
import { formatCount } from "@/domain/wording";
import { useClock } from "@/hooks/use-clock";

import { HabitTotals } from "../habit/habit-stats";
import { HelplineList } from "../resources/helpline-list";
import { WithdrawalWarning } from "../resources/withdrawal-warning";
import { Button } from "../ui/button";
import { DateTimeField } from "../ui/date-time-field";
import { DiscardGuard } from "../ui/discard-guard";
import { IconButton } from "../ui/icon-button";
import { IconTile } from "../ui/icon-tile";
import { Notice } from "../ui/notice";
import { FormScreen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Section } from "../ui/section";
import { Text } from "../ui/text";
import { NoteField } from "../ui/text-field";
import { useRelapseForm } from "./use-relapse-form";

export function RelapseForm({ habit, isFromSos }: { habit: Habit; isFromSos: boolean }) {
  const navigation = useNavigation();
  const { form, validateTime, errorMessage, hasSubmitted } = useRelapseForm(habit, isFromSos);
  const { at, note } = useStore(form.store, (state) => state.values);
  const days = useClock((now) => getStreakDays(habit, Math.min(at ?? now, now)));
  const isGambling = habit.kind === "gambling";

  return (
    <FormScreen
      header={
        <ScreenHeader
          isModal
          title={getHabitName(habit)}
          action={
            <IconButton
              label="Helplines"
              icon={Call02Icon}
              onPress={() => navigation.navigate("Helplines")}
            />
          }
        />
      }
      footer={
        <>
          {errorMessage !== null && <Notice tone="danger">{errorMessage}</Notice>}
          <Button label="Record relapse and restart" onPress={() => void form.handleSubmit()} />
          <Button label="Keep my streak" variant="ghost" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <IconTile icon={Plant02Icon} size={72} />
      <Text role="heading" variant="title">
        A slip doesn’t erase{" "}
        {days > 0 ? formatCount(days, "day").replace(" ", "\u00a0") : "your effort"}.
      </Text>
      <Text variant="lead" tone="muted">
        Your streak goes into your history and a new one starts. All of this is still yours:
      </Text>
      <HabitTotals habit={habit} hasMoney={!isGambling} />
      {habit.kind === "alcohol" && <WithdrawalWarning />}
      {isGambling && <HelplineList topics={[...URGENT_TOPICS, "gambling"]} />}
      <form.Field name="at" validators={{ onChange: ({ value }) => validateTime(value) }}>
        {({ state, handleChange }) => (
          <DateTimeField
            label="When?"
            nowText="Just now"
            value={state.value}
            onChange={handleChange}
            error={state.meta.errors[0]}
          />
        )}
      </form.Field>
      <form.Field name="note" validators={{ onChange: ({ value }) => validateNote(value) }}>
        {({ state, handleChange }) => (
          <Section error={state.meta.errors[0]}>
            <NoteField
              label="Note"
              placeholder="What happened? Only you will see this."
              maxLength={MAX_NOTE_LENGTH}
              value={state.value}
              onChangeText={handleChange}
            />
          </Section>
        )}
      </form.Field>
      <DiscardGuard hasChanges={note.trim() !== ""} hasSubmitted={hasSubmitted} />
    </FormScreen>
  );
}
