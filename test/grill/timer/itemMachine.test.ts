import fc from 'fast-check';
import { advanceItem, applyItemEvent } from '../../../src/grill/timer/itemMachine';
import {
  createItemTimer,
  getNextDeadline,
  getTotalElapsedMs,
} from '../../../src/grill/timer/ItemTimer';
import { isLastSideShort } from '../../../src/grill/timer/timingRules';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };

function startTimer(flipsRequired = 1, sideMs = 240_000) {
  const timer = createItemTimer(
    { sideMs, flipsRequired, totalMs: sideMs * (flipsRequired + 1) },
    0,
  );
  return applyItemEvent(timer, 'START', 0);
}

/** `script` lists events with their times in seconds: "FLIP 240, EXTEND 600". */
function parseEvents(script) {
  return [...script.matchAll(/(\w+) (\d+)/g)].map(([, type, seconds]) => ({
    type,
    atMs: seconds * 1000,
  }));
}

function applyScript(script, flipsRequired = 1) {
  return parseEvents(script).reduce(
    (timer, { type, atMs }) => applyItemEvent(timer, type, atMs),
    startTimer(flipsRequired),
  );
}

/** Returns the seconds at which the timer enters each due state. */
function recordStateEntries(flipsRequired, script) {
  const events = parseEvents(script);
  const entries = { flip_due: [], ready: [], overdone: [] };
  let timer = startTimer(flipsRequired);
  for (let seconds = 0; seconds <= 1300; seconds++) {
    const advanced = advanceItem(timer, seconds * 1000);
    if (advanced.state !== timer.state) entries[advanced.state].push(seconds);
    const event = events.find(({ atMs }) => atMs === seconds * 1000);
    timer = event ? applyItemEvent(advanced, event.type, event.atMs) : advanced;
  }
  return entries;
}

describe('deadlines at 240 s per side', () => {
  it.each([
    [1, '', [240], [], [576]],
    [1, 'FLIP 240', [240], [480], [576]],
    [1, 'FLIP 250', [240], [490], [576]],
    [1, 'FLIP 300', [240], [528], [576]],
    [1, 'FLIP 180', [], [480], [576]],
    [1, 'FLIP 60, FLIP 240', [240], [480], [576]],
    [1, 'FLIP 240, FLIP 470', [240], [480], [576]],
    [3, 'FLIP 240, FLIP 241, FLIP 480, FLIP 720', [240, 480, 720], [960], [1152]],
    [3, 'FLIP 180, FLIP 440, FLIP 700', [440, 700], [960], [1152]],
    [3, 'FLIP 304, FLIP 608, FLIP 912', [240, 544, 832], [1056], [1152]],
    [1, 'EXTEND 100, FLIP 300', [300], [540], [648]],
    [1, 'EXTEND 250, FLIP 310', [240, 310], [550], [648]],
    [1, 'FLIP 240, EXTEND 600', [240], [480, 660], [576, 792]],
    [1, 'PAUSE 100, RESUME 400, FLIP 540', [540], [780], [876]],
  ])(
    'with %i required flips and the events "%s"',
    (flipsRequired, script, flipDue, ready, overdone) => {
      expect(recordStateEntries(flipsRequired, script)).toEqual({
        flip_due: flipDue,
        ready,
        overdone,
      });
    },
  );
});

describe('FLIP', () => {
  it('counts an extra flip without advancing the side', () => {
    expect(applyScript('FLIP 60')).toMatchObject({ flips: 1, side: 1, sideElapsedMs: 0 });
  });

  it('consumes all required flips once the total time has passed', () => {
    expect(applyScript('FLIP 960', 3).side).toBe(4);
  });

  it('is ignored in the ready state', () => {
    expect(applyScript('FLIP 240, FLIP 490').flips).toBe(1);
  });

  it('applies at a past time although the item has since become overdone', () => {
    const overdoneTimer = advanceItem(startTimer(), 600_000);
    expect(applyItemEvent(overdoneTimer, 'FLIP', 250_000)).toEqual(applyScript('FLIP 250'));
  });

  it.each([
    [408, false],
    [409, true],
  ])('at %i s sets isLastSideShort to %s', (seconds, expected) => {
    expect(isLastSideShort(applyScript(`FLIP ${seconds}`))).toBe(expected);
  });
});

describe('PAUSE', () => {
  it.each([
    ['cooking', 'PAUSE 100'],
    ['flip_due', 'PAUSE 250'],
    ['ready', 'FLIP 240, PAUSE 490'],
  ])('is reversed by RESUME in the %s state', (state, script) => {
    expect(applyScript(`${script}, RESUME 5000`).state).toBe(state);
  });

  it('persists through EXTEND', () => {
    expect(applyScript('PAUSE 100, EXTEND 200')).toMatchObject({
      state: 'paused',
      sideTargetMs: 300_000,
    });
  });

  it('is ignored in the overdone state', () => {
    expect(advanceItem(applyScript('PAUSE 600'), 600_000).state).toBe('overdone');
  });
});

describe('after any event sequence', () => {
  const delays = fc.integer({ min: 0, max: 300_000 });
  const histories = fc
    .record({
      flipsRequired: fc.integer({ min: 1, max: 3 }),
      sideMs: fc.integer({ min: 7000, max: 600_000 }),
      events: fc.array(
        fc.tuple(fc.constantFrom('FLIP', 'FLIP', 'EXTEND', 'PAUSE', 'RESUME'), delays),
      ),
    })
    .map(({ flipsRequired, sideMs, events }) => {
      let timer = startTimer(flipsRequired, sideMs);
      let nowMs = 0;
      for (const [type, delayMs] of events) {
        nowMs += delayMs;
        timer = advanceItem(applyItemEvent(timer, type, nowMs), nowMs);
      }
      return { timer, nowMs };
    });

  it('is never ready before the total time', () => {
    const property = fc.property(histories, ({ timer, nowMs }) => {
      const atMs = timer.state === 'cooking' ? getNextDeadline(timer) : nowMs;
      fc.pre(advanceItem(timer, atMs).state === 'ready');
      expect(getTotalElapsedMs(timer, atMs)).toBeGreaterThanOrEqual(timer.totalTargetMs);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reaches the same state in two advances as in one', () => {
    const property = fc.property(
      histories,
      delays,
      delays,
      ({ timer, nowMs }, firstDelayMs, secondDelayMs) => {
        const endMs = nowMs + firstDelayMs + secondDelayMs;
        expect(advanceItem(advanceItem(timer, nowMs + firstDelayMs), endMs)).toEqual(
          advanceItem(timer, endMs),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('shifts its deadline by exactly the paused time', () => {
    const property = fc.property(histories, delays, ({ timer, nowMs }, pausedMs) => {
      fc.pre(getNextDeadline(timer) !== null);
      const resumedTimer = applyItemEvent(
        applyItemEvent(timer, 'PAUSE', nowMs),
        'RESUME',
        nowMs + pausedMs,
      );
      expect(getNextDeadline(resumedTimer)).toBe(getNextDeadline(timer) + pausedMs);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
