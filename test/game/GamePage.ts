import type { PreviewPage } from '../support/PreviewPage';

/** Drives Game Mode in an opened preview. */
export function createGamePage(app: PreviewPage) {
  const orders = app.screen.getByTestId('game-order');
  const openGame = () => app.tapOption('Game');

  return {
    orders,
    items: app.screen.getByTestId('game-item'),
    score: app.screen.getByTestId('game-score'),
    burntCount: app.screen.getByTestId('game-burnt'),
    clock: app.screen.getByRole('timer'),
    finalScore: app.screen.getByTestId('final-score'),
    openGame,
    takeOrder: () => orders.first().click(),
    callOrder: () => app.tapButton('Ring for another order'),

    async startRound() {
      await openGame();
      await app.tapButton('Ring the bell to start');
    },

    /**
     * Plays through the service, for states that take long to reach. Once per second it taps each
     * item that is due, and adds one while fewer than `itemCount` are cooking.
     */
    async autoplaySeconds(seconds: number, itemCount: number) {
      await app.page.evaluate(
        ([stepCount, maxItemCount]) => {
          const { round, sendEvent } = preview.services.game;
          for (let step = 0; step < stepCount; step += 1) {
            preview.clock.skipAhead(1000);
            // A playing round ignores RESUME, after it has applied its deadlines.
            sendEvent({ type: 'RESUME' });
            for (const { id, state } of round.get().items) {
              if (state !== 'cooking') sendEvent({ type: 'TAP_ITEM', itemId: id });
            }
            if (round.get().items.length >= maxItemCount) continue;
            if (round.get().orders.length === 0) sendEvent({ type: 'RING_BELL' });
            sendEvent({ type: 'TAKE_ORDER', orderId: round.get().orders.at(-1)?.id });
          }
        },
        [seconds, itemCount],
      );
    },
  };
}
