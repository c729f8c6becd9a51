const STEP_COLUMNS = `
  id TEXT PRIMARY KEY,
  foodId TEXT NOT NULL,
  thickness TEXT NOT NULL,
  doneness TEXT NOT NULL,
  quantity INTEGER NOT NULL,
  label TEXT NOT NULL`;

export const plansSchema = [
  `CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    eatAtWallMs INTEGER,
    createdAtWallMs INTEGER NOT NULL,
    updatedAtWallMs INTEGER NOT NULL
  )`,
  `CREATE INDEX plans_by_eat_at ON plans (eatAtWallMs)`,
  `CREATE INDEX plans_by_updated_at ON plans (updatedAtWallMs)`,
  `CREATE TABLE plan_steps (${STEP_COLUMNS},
    planId TEXT NOT NULL REFERENCES plans (id) ON DELETE CASCADE,
    stepIndex INTEGER NOT NULL,
    restMinutes INTEGER NOT NULL
  )`,
  `CREATE INDEX plan_steps_by_plan ON plan_steps (planId, stepIndex)`,
  `CREATE TABLE dismissed_plan_reminders (id TEXT PRIMARY KEY, eatAtWallMs INTEGER NOT NULL)`,
  `CREATE TABLE plan_runs (
    id TEXT PRIMARY KEY,
    planId TEXT NOT NULL,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    eatAtWallMs INTEGER,
    state TEXT NOT NULL,
    startedAtMs INTEGER NOT NULL
  )`,
  `CREATE TABLE plan_run_steps (${STEP_COLUMNS},
    runId TEXT NOT NULL,
    sideMs INTEGER NOT NULL,
    flipsRequired INTEGER NOT NULL,
    totalMs INTEGER NOT NULL,
    timePercent INTEGER NOT NULL,
    restMs INTEGER NOT NULL,
    itemId TEXT,
    startedAtMs INTEGER,
    endedAtMs INTEGER
  )`,
];
