import * as v from 'valibot';
import type { Catalog } from '../catalog/Catalog';
import { pickSelection } from '../catalog/FoodSelection';
import { buildUpsert } from '../core/buildUpsert';
import type { SqlValue, Statement } from '../core/Database';
import { createEmitter } from '../core/Emitter';
import { integerSchema } from '../core/schemas';
import type { Storage } from '../core/Storage';
import { createStore, deriveStore } from '../core/Store';
import { type Plan, planRowSchema, planStepSchema } from './Plan';

const PAGE_SIZE = 30;

export type PlanRepository = ReturnType<typeof createPlanRepository>;

/** The saved plans. They are read on demand, so their number does not affect the launch time. */
export function createPlanRepository(storage: Storage, catalog: Catalog) {
  const stepSchema = catalog.requireKnownFood(planStepSchema);
  const changes = createEmitter();
  /** The pages that have been loaded, most recently saved plan first. */
  const loadedPlans = createStore<Plan[]>([]);
  let loadedRowCount = 0;

  const planCount = deriveStore([changes], () => {
    const [row] = storage.readRows(v.object({ planCount: integerSchema }), {
      sql: 'SELECT COUNT(*) AS planCount FROM plans',
    });
    return row?.planCount ?? 0;
  });

  function readPlans(clauses: string, params: SqlValue[]): Plan[] {
    const rows = storage.readRows(planRowSchema, { sql: `SELECT * FROM plans ${clauses}`, params });
    return rows.map((row) => ({
      ...row,
      steps: storage.readRows(stepSchema, {
        sql: 'SELECT * FROM plan_steps WHERE planId = ? ORDER BY stepIndex',
        params: [row.id],
      }),
    }));
  }

  function readRange(offset: number, limit: number): Plan[] {
    return readPlans('ORDER BY updatedAtWallMs DESC, rowid DESC LIMIT ? OFFSET ?', [limit, offset]);
  }

  function loadNextPage(): void {
    if (loadedRowCount > planCount.get()) return;
    const page = readRange(loadedRowCount, PAGE_SIZE);
    loadedRowCount += PAGE_SIZE;
    loadedPlans.set([...loadedPlans.get(), ...page]);
  }

  /** Returns false, having changed nothing, when the write fails. */
  function commitChanges(statements: Statement[]): boolean {
    if (!storage.commitStatements(statements)) return false;
    loadedPlans.set(readRange(0, loadedRowCount));
    changes.emit();
    return true;
  }

  function writePlan({ steps, ...row }: Plan): boolean {
    return commitChanges([
      buildUpsert('plans', row),
      { sql: 'DELETE FROM plan_steps WHERE planId = ?', params: [row.id] },
      ...steps.map((step, stepIndex) =>
        buildUpsert('plan_steps', {
          id: step.id,
          ...pickSelection(step),
          planId: row.id,
          stepIndex,
          restMinutes: step.restMinutes,
        }),
      ),
    ]);
  }

  return {
    subscribe: changes.subscribe,
    planCount,
    loadedPlans,
    loadNextPage,
    writePlan,
    findPlan: (planId: string) => readPlans('WHERE id = ?', [planId]).at(0),
    findUpcomingPlans: (nowWallMs: number, limit: number) =>
      readPlans('WHERE eatAtWallMs > ? ORDER BY eatAtWallMs LIMIT ?', [nowWallMs, limit]),
    deletePlan: (planId: string) =>
      commitChanges([{ sql: 'DELETE FROM plans WHERE id = ?', params: [planId] }]),
    deleteAllPlans: () => commitChanges([{ sql: 'DELETE FROM plans' }]),
  };
}
