import { createGamePage } from '../../game/GamePage';
import type { ScreenState, ScreenStates } from '../ScreenState';

function buildState(prepareGame, hasMotion = false): ScreenState {
  return {
    query: { seed: '7' },
    hasMotion,
    prepare: (app) => prepareGame(createGamePage(app), app),
  };
}

async function prepareBusyRound(game, app) {
  await game.startRound();
  await game.autoplaySeconds(30, 3);
  await game.callOrder();
  await game.callOrder();
  await app.skipSeconds(2);
  await game.autoplaySeconds(30, 6);
  await game.callOrder();
  await app.skipSeconds(5);
  await game.callOrder();
}

/** Burns the first order and misses one, then keeps `itemCount` items cooking until the end. */
async function finishRound(game, app, itemCount) {
  await game.takeOrder();
  await app.skipSeconds(56);
  await game.autoplaySeconds(124, itemCount);
}

async function playTwoRounds(game, app, [firstItemCount, secondItemCount]) {
  await game.startRound();
  await finishRound(game, app, firstItemCount);
  await app.skipReactionTime();
  await app.tapButton('Play again');
  await finishRound(game, app, secondItemCount);
}

export const gameStates: ScreenStates = {
  'game-intro': buildState((game) => game.openGame(), true),
  'game-intro-best': buildState(async (game, app) => {
    await game.startRound();
    await game.autoplaySeconds(180, 12);
    await app.skipReactionTime();
    await app.tapButton('Done');
    await game.openGame();
  }),
  'game-first-order': buildState((game) => game.startRound()),
  'game-busy': buildState(prepareBusyRound, true),
  'game-full': buildState(async (game, app) => {
    await game.startRound();
    await game.autoplaySeconds(168, 12);
    while ((await game.orders.count()) < 5) await game.callOrder();
    await app.skipSeconds(3);
  }),
  'game-burnt': buildState(async (game, app) => {
    await game.startRound();
    await game.autoplaySeconds(3, 3);
    await game.callOrder();
    await app.skipSeconds(33);
  }, true),
  'game-paused': buildState(async (game, app) => {
    await prepareBusyRound(game, app);
    await app.tapButton('Pause');
  }),
  'game-quit': buildState(async (game, app) => {
    await game.startRound();
    await app.tapButton('Quit round');
  }),
  'game-real-alarm': buildState(async (game, app) => {
    await app.startFoods(['steak']);
    await app.skipSeconds(230);
    await game.startRound();
    await game.takeOrder();
    await app.skipSeconds(10);
  }),
  'game-results-best': buildState((game, app) => playTwoRounds(game, app, [3, 4]), true),
  'game-results': buildState((game, app) => playTwoRounds(game, app, [4, 2])),
  'game-results-negative': buildState(async (game, app) => {
    await game.startRound();
    await game.takeOrder();
    await app.skipSeconds(180);
  }),
};
