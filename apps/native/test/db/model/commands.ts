// Each command applies one user action to the app's database and to a plain model of it.
// The model states the product rules again, without the app's code.
import { HABIT_KINDS } from "@wane/api/habit-kinds";
import fc from "fast-check";

import { deleteAllRecords } from "@/db/queries/delete-data";
import { exportData } from "@/db/queries/export-data";
import { addHabit, deleteHabit, editHabit, getHabit } from "@/db/queries/habits";
import { restoreData } from "@/db/queries/restore-data";
import {
  archiveHabit,
  recordRelapse,
  restoreHabit,
  undoRelapse,
} from "@/db/queries/streak-changes";
import { findLatestRelapse } from "@/db/queries/streak-records";
import { getAccess } from "@/domain/access";
import { parseExport } from "@/domain/export/parse-export";
import { RuleError } from "@/domain/rule-error";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { DAY_MS, HOUR_MS } from "@/domain/time";

import { createEntitlement } from "../../../dev/scenarios/entitlements";
import { setTimeZone } from "../../support/device";
import { buildHabit } from "../../support/fixtures";

export const listActive = (model) => model.habits.filter((habit) => habit.isActive);
export const isPremium = (model) =>
  model.entitlement.tier !== "free" && model.now <= model.entitlement.expiresAt + 3 * DAY_MS;

const hasSlot = (model) => isPremium(model) || listActive(model).length === 0;
const isEditable = (model, habit) =>
  habit.isActive && (isPremium(model) || listActive(model)[0] === habit);
const getLastEnd = (habit) => habit.streaks.at(-1)?.end ?? -Infinity;
const getContext = ({ now, entitlement }) => ({ now, access: getAccess(entitlement, now) });
const createId = (model) => `id-${model.idCount++}`;

/** Asserts that `write` succeeds exactly when the model allows it. */
function attemptWrite(isAllowed, write) {
  if (isAllowed) write();
  else expect(write).toThrow(RuleError);
  return isAllowed;
}

function closeStreak(habit, end, endedBy) {
  habit.streaks.push({ start: habit.start, end, endedBy, dailySpend: habit.dailySpend });
}

const COMMANDS = {
  add(model, database, { kind, dailySpend, offsetMs }) {
    const habit = {
      id: createId(model),
      start: model.now - offsetMs,
      dailySpend,
      createdAt: model.now,
    };
    const input = buildHabit({ id: habit.id, kind, dailySpend, streakStart: habit.start });
    if (
      !attemptWrite(hasSlot(model) && offsetMs >= 0, () =>
        addHabit(database, input, getContext(model)),
      )
    )
      return;
    model.habits.push({ ...habit, isActive: true, streaks: [] });
    model.habits.sort((first, second) => first.createdAt - second.createdAt);
  },
  edit(model, database, { habit, dailySpend, offsetMs }) {
    const start = model.now - offsetMs;
    const input = { ...getHabit(database, habit.id), dailySpend, streakStart: start };
    const isAllowed = isEditable(model, habit) && offsetMs >= 0 && start >= getLastEnd(habit);
    if (attemptWrite(isAllowed, () => editHabit(database, input, getContext(model))))
      Object.assign(habit, { start, dailySpend });
  },
  relapse(model, database, { habit, offsetMs }) {
    const relapse = { id: createId(model), habitId: habit.id, at: model.now - offsetMs, note: "" };
    const isAllowed = isEditable(model, habit) && offsetMs >= 0 && relapse.at >= habit.start;
    if (!attemptWrite(isAllowed, () => recordRelapse(database, relapse, getContext(model)))) return;
    closeStreak(habit, relapse.at, "relapse");
    habit.start = relapse.at;
  },
  undo(model, database, { habit }) {
    const index = habit.streaks.findLastIndex(({ endedBy }) => endedBy === "relapse");
    const record = findLatestRelapse(database, habit.id);
    if (!record) return expect(index).toBe(-1);
    undoRelapse(database, record, model.now);
    const [undone] = habit.streaks.splice(index, 1);
    (habit.streaks[index] ?? habit).start = undone.start;
  },
  archive(model, database, { habit }) {
    if (!habit.isActive) return;
    const write = () =>
      archiveHabit(database, { habitId: habit.id, recordId: createId(model) }, model.now);
    if (!attemptWrite(model.now >= habit.start, write)) return;
    closeStreak(habit, model.now, "archive");
    habit.isActive = false;
  },
  restore(model, database, { habit }) {
    if (habit.isActive) return;
    const isAllowed = hasSlot(model) && model.now >= getLastEnd(habit);
    if (attemptWrite(isAllowed, () => restoreHabit(database, habit.id, getContext(model))))
      Object.assign(habit, { isActive: true, start: model.now });
  },
  delete(model, database, { habit }) {
    deleteHabit(database, habit.id);
    model.habits.splice(model.habits.indexOf(habit), 1);
  },
  exportAndImport(model, database) {
    const text = exportData(database, DEFAULT_SETTINGS, model.now);
    deleteAllRecords(database);
    restoreData(database, parseExport(text), model.now);
  },
  purchase(model, _database, { tier }) {
    model.entitlement = createEntitlement(tier, model.now);
  },
  lapse(model) {
    model.entitlement = createEntitlement("free", model.now);
  },
  moveClock(model, _database, { offsetMs }) {
    model.now += offsetMs;
  },
  changeZone(_model, _database, { timeZone }) {
    setTimeZone(timeZone);
  },
};

const HABIT_COMMANDS = ["edit", "relapse", "undo", "archive", "restore", "delete"];

export const commandArbitrary = fc.record({
  // Repeats weight the commands that build a history.
  name: fc.constantFrom(
    ...Object.keys(COMMANDS),
    "add",
    "relapse",
    "relapse",
    "moveClock",
    "moveClock",
    "purchase",
  ),
  habitIndex: fc.nat(7),
  kind: fc.constantFrom(...HABIT_KINDS),
  dailySpend: fc.nat(10_000).map((cents) => cents / 100),
  offsetMs: fc.oneof(fc.constant(0), fc.integer({ min: -30 * HOUR_MS, max: 20 * DAY_MS })),
  tier: fc.constantFrom("trial", "premium"),
  timeZone: fc.constantFrom("UTC", "America/New_York", "Asia/Kathmandu", "Australia/Lord_Howe"),
});

export function runCommand(model, database, command) {
  const habit = model.habits[command.habitIndex % model.habits.length];
  if (habit || !HABIT_COMMANDS.includes(command.name))
    COMMANDS[command.name](model, database, { ...command, habit });
}
