/** Resolves once all pending promise callbacks have run. */
function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A device whose time moves only when a test moves it. Each process has its own timeouts. */
export function createManualClock(initialWallMs: number) {
  let elapsedMs = 0;
  let wallOffsetMs = initialWallMs;
  let bootedAtMs = -1_000_000;
  let bootCount = 1;
  let timeouts = [];

  function createProcessClock() {
    const processClock = {
      isSuspended: false,
      getWallMs: () => wallOffsetMs + elapsedMs,
      getMonotonicMs: () => elapsedMs - bootedAtMs,
      getBootCount: () => bootCount,
      getTimeoutCount: () => timeouts.filter(({ owner }) => owner === processClock).length,
      scheduleTimeout(callback, delayMs) {
        const timeout = { owner: processClock, callback, dueMs: elapsedMs + delayMs };
        timeouts.push(timeout);
        return () => void (timeouts = timeouts.filter((other) => other !== timeout));
      },
    };
    return processClock;
  }

  /** Runs the timeouts of the processes that are not suspended, each at its own time. */
  async function advanceMs(durationMs: number) {
    const endMs = elapsedMs + durationMs;
    for (;;) {
      await flushPromises();
      const [next] = timeouts
        .filter(({ owner, dueMs }) => !owner.isSuspended && dueMs <= endMs)
        .sort((a, b) => a.dueMs - b.dueMs);
      if (!next) break;
      timeouts = timeouts.filter((timeout) => timeout !== next);
      elapsedMs = Math.max(elapsedMs, next.dueMs);
      next.callback();
    }
    elapsedMs = endMs;
  }

  return {
    createProcessClock,
    advanceMs,
    shiftWallClock: (deltaMs: number) => void (wallOffsetMs += deltaMs),
    rebootDevice() {
      bootedAtMs = elapsedMs;
      bootCount += 1;
    },
  };
}
