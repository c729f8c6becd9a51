import { BEST_SCORE_SQL } from '../../src/game/GameScores';
import { launchTestApp } from '../support/TestApp';

let app;
let game;

beforeEach(async () => {
  app = await launchTestApp();
  game = app.services.game;
});

const listSounds = () => app.audio.playSoundEffect.mock.calls.flat();
const executeSql = (sql) => app.database.executeStatement({ sql });

function startItem() {
  game.sendEvent({ type: 'RING_BELL' });
  game.sendEvent({ type: 'TAKE_ORDER', orderId: game.round.get().orders[0].id });
}

/** Taps the only item whenever it is due, until it has left the grate. */
async function serveItem() {
  while (game.round.get().items.length > 0) {
    await app.advanceSeconds(1);
    const [{ id, state }] = game.round.get().items;
    if (state !== 'cooking') game.sendEvent({ type: 'TAP_ITEM', itemId: id });
  }
}

describe('beside the real grill', () => {
  test('a round schedules no notification', async () => {
    startItem();
    await app.setAppState('background');
    await app.advanceSeconds(600);
    expect([...app.listScheduledAlarms(), ...app.listPresentedAlarms()]).toEqual([]);
  });

  test('a whole round leaves the real items unchanged', async () => {
    await app.startFood('steak');
    const realItems = app.services.grill.items.get();
    startItem();
    await app.advanceSeconds(180);
    expect(app.services.grill.items.get()).toBe(realItems);
  });

  describe('when a real alarm starts', () => {
    beforeEach(async () => {
      await app.startFood('steak');
      await app.advanceSeconds(200);
      startItem();
      await app.advanceSeconds(45);
    });

    test('it sounds', () => {
      expect(app.audio.playAlarmSound).toHaveBeenCalled();
    });

    test('it pauses the round at its deadline', () => {
      expect(game.round.get()).toMatchObject({ state: 'paused', elapsedMs: 40_000 });
    });

    test('silencing it does not pause a resumed round', () => {
      game.sendEvent({ type: 'RESUME' });
      app.services.alarms.silenceAlarms();
      expect(game.round.get().state).toBe('playing');
    });
  });
});

describe('pause', () => {
  test.each(['inactive', 'background'])('app state %s pauses the round', async (appState) => {
    startItem();
    await app.advanceSeconds(5);
    await app.setAppState(appState);
    await app.advanceSeconds(600);
    await app.setAppState('active');
    expect(game.round.get()).toMatchObject({ state: 'paused', elapsedMs: 5000 });
  });

  test('a paused round cancels its timeout', () => {
    const expectedCount = app.clock.getTimeoutCount();
    startItem();
    game.sendEvent({ type: 'PAUSE' });
    expect(app.clock.getTimeoutCount()).toBe(expectedCount);
  });

  test('a paused round stops the ambient sound', () => {
    startItem();
    game.sendEvent({ type: 'PAUSE' });
    expect(app.audio.stopAmbientSound).toHaveBeenCalledTimes(1);
  });

  test('a paused round releases the wake lock', () => {
    startItem();
    game.sendEvent({ type: 'PAUSE' });
    expect(app.device.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('feedback', () => {
  test.each([
    ['game_flip', 'impact', serveItem],
    ['game_serve', 'success', serveItem],
    ['game_burnt', 'error', () => app.advanceSeconds(37)],
  ])('an item plays %s with the %s haptic', async (soundName, haptic, playItem) => {
    startItem();
    app.device.playHaptic.mockClear();
    await playItem();
    expect(listSounds()).toContain(soundName);
    expect(app.device.playHaptic).toHaveBeenCalledWith(haptic);
  });

  test('an order timeout plays its sound with the error haptic', async () => {
    game.sendEvent({ type: 'RING_BELL' });
    await app.advanceSeconds(40);
    expect(listSounds()).toContain('game_timeout');
    expect(app.device.playHaptic).toHaveBeenLastCalledWith('error');
  });

  test('each of the last ten seconds ticks once', async () => {
    startItem();
    await app.advanceSeconds(169.9);
    expect(listSounds()).not.toContain('game_tick');
    await app.advanceSeconds(20);
    expect(listSounds().filter((soundName) => soundName === 'game_tick')).toHaveLength(10);
  });
});

describe('scores', () => {
  test('a finished round saves its score once', async () => {
    startItem();
    await app.advanceSeconds(180);
    await app.setAppState('background');
    expect(executeSql('SELECT score, burnt FROM game_scores')).toEqual([
      { score: game.result.get().score, burnt: 1 },
    ]);
  });

  test('quitting saves no score', async () => {
    startItem();
    await serveItem();
    game.sendEvent({ type: 'RESET' });
    await app.advanceSeconds(180);
    expect(game.getBestScore()).toBeNull();
  });

  test('the best score query reads only the index', () => {
    expect(executeSql(`EXPLAIN QUERY PLAN ${BEST_SCORE_SQL}`)).toMatchObject([
      { detail: expect.stringContaining('COVERING INDEX game_scores_by_score') },
    ]);
  });
});
