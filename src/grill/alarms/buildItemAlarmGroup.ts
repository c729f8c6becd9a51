import {
  ALARM_ACTION_TITLES,
  type AlarmAction,
  type AlarmActionType,
  type AlarmGroup,
  type AlarmTemplate,
  type Alarm,
  type AlarmContent,
} from '../../alarms/Alarm';
import { sampleFollowUps } from '../../alarms/sampleFollowUps';
import { HOUR_MS } from '../../core/duration';
import type { GrillItem } from '../GrillItem';
import { getOverdoneAtMs, getTimeAtElapsedMs, type ItemTimer } from '../timer/ItemTimer';
import {
  applyExtension,
  applyFlip,
  EXTENSION_MS,
  getFlipBreakpointsMs,
} from '../timer/timingRules';
import type { AlarmContents } from './alarmContents';
import { getEndAlarmKind, getTemplateId, projectAlarms } from './projectAlarms';

/** Flip alarms offer "+1 min" this many times in a row while JavaScript is not running. */
const MAX_PRECOMPUTED_EXTENSIONS = 2;
/** Samples lie this far on each side of a breakpoint, beyond the rounding of side durations. */
const BREAKPOINT_MARGIN_MS = 10;
/** An action this long after the overdone alarm schedules nothing more. */
const ACTION_HORIZON_MS = 12 * HOUR_MS;

/** An alarm that fires `delayMs` after the item is taken off. */
export interface TakeOffAlarm {
  delayMs: number;
  content: AlarmContent;
}

function buildAction(
  type: AlarmActionType,
  sampleTimesMs: number[],
  getAlarmsAfterAction: (actionAtMs: number) => Alarm[],
): AlarmAction {
  return {
    type,
    title: ALARM_ACTION_TITLES[type],
    followUps: sampleFollowUps(sampleTimesMs, getAlarmsAfterAction),
  };
}

function getSampleTimesMs(
  timer: ItemTimer,
  elapsedBreakpointsMs: number[],
  endAtMs: number,
): number[] {
  const innerTimesMs = elapsedBreakpointsMs
    .map((elapsedMs) => getTimeAtElapsedMs(timer, elapsedMs))
    .flatMap((atMs) => [atMs - BREAKPOINT_MARGIN_MS, atMs + BREAKPOINT_MARGIN_MS])
    .filter((atMs) => atMs > timer.measuredAtMs && atMs < endAtMs);
  return [timer.measuredAtMs, ...innerTimesMs, endAtMs];
}

function getHorizonMs(timer: ItemTimer): number {
  return getOverdoneAtMs(timer) + ACTION_HORIZON_MS;
}

function buildFlipAction(timer: ItemTimer): AlarmAction {
  const sampleTimesMs = getSampleTimesMs(
    timer,
    getFlipBreakpointsMs(timer),
    getOverdoneAtMs(timer),
  );
  return buildAction('flip', sampleTimesMs, (atMs) => projectAlarms('', applyFlip(timer, atMs)));
}

function buildExtendAction(timer: ItemTimer): AlarmAction {
  // An extension postpones the due flip by EXTENSION_MS and adds as much to the total.
  const extendedTimer = { ...timer, totalTargetMs: timer.totalTargetMs + EXTENSION_MS };
  const breakpointsMs = getFlipBreakpointsMs(extendedTimer).map(
    (elapsedMs) => elapsedMs - EXTENSION_MS,
  );
  const sampleTimesMs = getSampleTimesMs(timer, breakpointsMs, getHorizonMs(timer));
  return buildAction('extend', sampleTimesMs, (atMs) =>
    projectAlarms('', applyExtension(timer, atMs)),
  );
}

/**
 * Returns a running item's alarms, and a template for every state that notification actions can
 * reach from it. The follow-ups are samples of the same rules that the item machine applies.
 */
export function buildItemAlarmGroup(
  item: GrillItem,
  contents: AlarmContents,
  takeOffAlarms: TakeOffAlarm[],
): AlarmGroup {
  const templates: Record<string, AlarmTemplate> = {};
  // An action follows an alarm, so the side has ended, whenever it began.
  const dueTimer = { ...item, sideTargetMs: 0, sideElapsedMs: 0 };

  for (let side = item.side; side <= item.flipsRequired; side++) {
    for (let extensionCount = 0; extensionCount <= MAX_PRECOMPUTED_EXTENSIONS; extensionCount++) {
      const timer = {
        ...dueTimer,
        side,
        totalTargetMs: item.totalTargetMs + extensionCount * EXTENSION_MS,
      };
      const actions = [buildFlipAction(timer)];
      if (extensionCount < MAX_PRECOMPUTED_EXTENSIONS) actions.push(buildExtendAction(timer));
      templates[getTemplateId('flip', timer)] = { ...contents.flip, actions };
    }
  }

  const getTakeOffTemplateId = (index: number) => `take_off:${index}`;
  takeOffAlarms.forEach(({ content }, index) => {
    templates[getTakeOffTemplateId(index)] = { ...content, actions: [] };
  });
  const takeOffAction = buildAction('take_off', [item.measuredAtMs, getHorizonMs(item)], (atMs) =>
    takeOffAlarms.map(({ delayMs }, index) => {
      const templateId = getTakeOffTemplateId(index);
      return { id: templateId, templateId, fireAtMs: atMs + delayMs };
    }),
  );

  for (const side of new Set([item.side, item.flipsRequired + 1])) {
    const timer = { ...dueTimer, side };
    const actions = [takeOffAction, buildExtendAction(timer)];
    for (const kind of [getEndAlarmKind(timer), 'overdone' as const]) {
      templates[getTemplateId(kind, timer)] = { ...contents[kind], actions };
    }
  }

  // An alarm that was due before a pause does not sound again on resuming.
  const alarms = projectAlarms(item.id, item).filter(
    ({ fireAtMs }) => fireAtMs > (item.resumedAtMs ?? -Infinity),
  );
  return { id: item.id, alarms, templates };
}
