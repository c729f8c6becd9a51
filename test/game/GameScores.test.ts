import { createGameScores } from '../../src/game/GameScores';
import { launchTestApp } from '../support/TestApp';

let app;
let scores;

beforeEach(async () => {
  app = await launchTestApp();
  scores = createGameScores(app.services.core);
});

test('the best score persists across a restart', async () => {
  [300, 900, -60].forEach((score) => scores.recordScore(score, 0));
  await app.restartProcess();
  expect(app.services.game.getBestScore()).toBe(900);
});

test.each([
  [[], 120, true],
  [[], -30, false],
  [[500], 520, true],
  [[500], 500, false],
  [[-300], -30, false],
])('after scores %j, isNewBest of %i is %s', (previousScores, score, expected) => {
  previousScores.forEach((previousScore) => scores.recordScore(previousScore, 0));
  expect(scores.recordScore(score, 0).isNewBest).toBe(expected);
});

test('a score whose write failed is saved by the next commit', async () => {
  app.database.faults.shouldFailWrites = true;
  scores.recordScore(700, 0);
  app.database.faults.shouldFailWrites = false;
  await app.setAppState('background');
  await app.restartProcess();
  expect(app.services.game.getBestScore()).toBe(700);
});
