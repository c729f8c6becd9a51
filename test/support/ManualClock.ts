/** Resolves once all pending promise callbacks have run. */
function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A device clock that advances only through `advanceMs`. Each process has its own timeouts. */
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
        return () => {
          timeouts = timeouts.filter((other) => other !== timeout);
        };
      },
    };
    return processClock;
  }

  /** Runs the timeouts of the processes that are not suspended, each at its `dueMs`. */
  async function advanceMs(durationMs: number) {
    const endMs = elapsedMs + durationMs;
    for (;;) {
      await flushPromises();
      const [nextTimeout] = timeouts
        .filter(({ owner, dueMs }) => !owner.isSuspended && dueMs <= endMs)
        .sort((a, b) => a.dueMs - b.dueMs);
      if (!nextTimeout) break;
      timeouts = timeouts.filter((timeout) => timeout !== nextTimeout);
      elapsedMs = Math.max(elapsedMs, nextTimeout.dueMs);
      nextTimeout.callback();
    }
    elapsedMs = endMs;
  }

  return {
    createProcessClock,
    advanceMs,
    shiftWallClock(deltaMs: number) {
      wallOffsetMs += deltaMs;
    },
    rebootDevice() {
      bootedAtMs = elapsedMs;
      bootCount += 1;
    },
  };
}
