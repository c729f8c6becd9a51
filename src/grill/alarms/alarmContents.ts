import type { AlarmContent, AlarmSoundName } from '../../alarms/Alarm';
import type { Food } from '../../catalog/Food';
import { formatSelectionName, formatSpokenName, getLinkingVerb } from '../../catalog/foodNames';
import { getReadyCheck } from '../../catalog/foodSafety';
import type { FoodSelection } from '../../catalog/FoodSelection';
import type { Units } from '../../settings/units';

/** `check` replaces `ready` while a required flip is unconfirmed. */
export type ItemAlarmKind = 'flip' | 'check' | 'ready' | 'overdone' | 'rested';

export type AlarmContents = Record<ItemAlarmKind, AlarmContent>;

function joinSentences(...sentences: (string | false | null)[]): string {
  return `${sentences.filter(Boolean).join('. ')}.`;
}

export function getAlarmContents(
  food: Food,
  selection: FoodSelection,
  units: Units,
  shouldCheckBothSides = false,
): AlarmContents {
  const name = formatSelectionName(food, selection);
  const verb = getLinkingVerb(food);
  const readyCheck = getReadyCheck(food, selection.doneness, units);

  function buildContent(
    formatTitle: (subject: string) => string,
    body: string,
    countdownTitle: string | null,
    soundName: AlarmSoundName,
  ): AlarmContent {
    return {
      title: formatTitle(name),
      spokenText: formatTitle(formatSpokenName(food, selection)),
      body,
      countdownTitle,
      soundName,
      isRepeating: soundName !== 'alarm_gentle',
    };
  }

  return {
    flip: buildContent(
      (subject) => `Flip ${subject}`,
      'Time to turn it over.',
      `Next: flip ${name}`,
      'alarm_flip',
    ),
    check: buildContent(
      (subject) => `Check ${subject}`,
      joinSentences('The time is up if you flipped it', readyCheck),
      `Next: check ${name}`,
      'alarm_ready',
    ),
    ready: buildContent(
      (subject) => `${subject} ${verb} ready`,
      joinSentences(
        shouldCheckBothSides && 'Check both sides',
        readyCheck ?? 'Take it off the grill',
      ),
      `Next: take off ${name}`,
      'alarm_ready',
    ),
    overdone: buildContent(
      (subject) => `${subject} ${verb} overdone`,
      'Take it off now.',
      null,
      'alarm_overdone',
    ),
    rested: buildContent(
      (subject) => `${subject} ${verb} ready to serve`,
      'The rest is over. Enjoy!',
      `Resting: ${name}`,
      'alarm_gentle',
    ),
  };
}
