import { sql } from "drizzle-orm";

import {
  countRemainingRegenerations,
  findPlan,
  savePlan,
  togglePlanStep,
} from "@/db/queries/plans";

import { seedHabit } from "../../dev/scenarios/seed-habit";
import { CANNED_PLAN } from "../fakes/fake-plan-client";
import { openTestDatabase } from "../support/database";
import { setTimeZone } from "../support/device";
import { NOW } from "../support/fixtures";

function buildPlan(id: string, steps = ["A", "B", "C"]) {
  const sections = CANNED_PLAN.sections.map((section) =>
    section.heading === "First-week steps" ? { ...section, items: steps } : section,
  );
  return { ...CANNED_PLAN, sections, id, habitId: "smoking" };
}

async function openDatabaseWithPlan() {
  const { database } = await openTestDatabase();
  seedHabit(database, { kind: "smoking", streakHours: 1 }, NOW);
  savePlan(database, buildPlan("first"), NOW);
  return database;
}

test("the first plan is not a regeneration", async () => {
  const database = await openDatabaseWithPlan();

  expect(countRemainingRegenerations(database, "smoking", NOW)).toBe(3);
});

test("a regeneration counts against its own habit only", async () => {
  const database = await openDatabaseWithPlan();
  savePlan(database, buildPlan("second"), NOW);

  expect(countRemainingRegenerations(database, "smoking", NOW)).toBe(2);
  expect(countRemainingRegenerations(database, "alcohol", NOW)).toBe(3);
});

test("the quota resets at local midnight", async () => {
  setTimeZone("America/Los_Angeles");
  const database = await openDatabaseWithPlan();
  const midnight = Date.parse("2027-01-11T00:00:00-08:00");
  savePlan(database, buildPlan("second"), NOW);

  expect(countRemainingRegenerations(database, "smoking", midnight - 1)).toBe(2);
  expect(countRemainingRegenerations(database, "smoking", midnight)).toBe(3);
});

test("a failed quota write rolls back the plan", async () => {
  const database = await openDatabaseWithPlan();
  database.run(sql`DROP TABLE plan_quotas`);

  expect(() => savePlan(database, buildPlan("second"), NOW)).toThrow();
  expect(findPlan(database, "smoking").id).toBe("first");
});

test("a regeneration keeps the completed steps whose text is unchanged", async () => {
  const database = await openDatabaseWithPlan();
  togglePlanStep(database, "smoking", 0);
  togglePlanStep(database, "smoking", 1);
  savePlan(database, buildPlan("second", ["D", "C", "A"]), NOW);

  expect(findPlan(database, "smoking").completedSteps).toEqual([2]);
});

test("toggling a completed step clears it", async () => {
  const database = await openDatabaseWithPlan();
  togglePlanStep(database, "smoking", 1);
  togglePlanStep(database, "smoking", 1);

  expect(findPlan(database, "smoking").completedSteps).toEqual([]);
});
