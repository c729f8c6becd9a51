const FOOD_SELECTION_COLUMNS = `
  foodId TEXT NOT NULL,
  thickness TEXT NOT NULL,
  doneness TEXT NOT NULL,
  quantity INTEGER NOT NULL,
  label TEXT NOT NULL`;

export const initialSchema = [
  `CREATE TABLE clock_anchor (
    id TEXT PRIMARY KEY,
    timerMs INTEGER NOT NULL,
    wallMs INTEGER NOT NULL,
    monotonicMs INTEGER NOT NULL,
    bootCount INTEGER NOT NULL
  )`,
  `CREATE TABLE settings (id TEXT PRIMARY KEY, value NOT NULL)`,
  `CREATE TABLE owned_packs (id TEXT PRIMARY KEY)`,
  `CREATE TABLE custom_foods (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    safetyClass TEXT NOT NULL,
    secondsPerSide INTEGER NOT NULL,
    flipsRequired INTEGER NOT NULL,
    restMinutes INTEGER NOT NULL,
    artId TEXT NOT NULL,
    isDeleted INTEGER NOT NULL
  )`,
  `CREATE TABLE time_adjustments (id TEXT PRIMARY KEY, timePercent INTEGER NOT NULL)`,
  `CREATE TABLE recent_foods (
    id TEXT PRIMARY KEY, ${FOOD_SELECTION_COLUMNS},
    sequenceNumber INTEGER NOT NULL
  )`,
  `CREATE TABLE alerted_alarm_groups (id TEXT PRIMARY KEY, alertedAtMs INTEGER NOT NULL)`,
  `CREATE TABLE applied_alarm_actions (id TEXT PRIMARY KEY)`,
  `CREATE TABLE grill_items (
    id TEXT PRIMARY KEY, ${FOOD_SELECTION_COLUMNS},
    slotIndex INTEGER NOT NULL,
    restMs INTEGER NOT NULL,
    timePercent INTEGER NOT NULL,
    state TEXT NOT NULL,
    side INTEGER NOT NULL,
    flips INTEGER NOT NULL,
    flipsRequired INTEGER NOT NULL,
    baseSideMs INTEGER NOT NULL,
    sideTargetMs INTEGER NOT NULL,
    totalTargetMs INTEGER NOT NULL,
    sideElapsedMs INTEGER NOT NULL,
    totalElapsedMs INTEGER NOT NULL,
    sideStartElapsedMs INTEGER NOT NULL,
    measuredAtMs INTEGER NOT NULL,
    startedAtMs INTEGER,
    resumedAtMs INTEGER
  )`,
  `CREATE TABLE resting_items (
    id TEXT PRIMARY KEY, ${FOOD_SELECTION_COLUMNS},
    restMs INTEGER NOT NULL,
    timePercent INTEGER NOT NULL,
    restedAtMs INTEGER NOT NULL
  )`,
  `CREATE TABLE preheat (id TEXT PRIMARY KEY, readyAtMs INTEGER NOT NULL)`,
];
