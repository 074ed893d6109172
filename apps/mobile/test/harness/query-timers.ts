import { timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

const pendingTimers = new Map<NodeJS.Timeout, { delayMs: number; runCallback: () => void }>();

function cancelTimer(timer: NodeJS.Timeout) {
  clearInterval(timer);
  pendingTimers.delete(timer);
}

function startTimer(callback: () => void, delayMs: number, isRepeating: boolean) {
  // Unreferenced, so that the cache's garbage collection timers do not keep Jest running.
  const timer = setInterval(runCallback, delayMs).unref();
  function runCallback() {
    if (!isRepeating) cancelTimer(timer);
    callback();
  }
  pendingTimers.set(timer, { delayMs, runCallback });
  return timer;
}

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => startTimer(callback, delayMs, false),
  setInterval: (callback, delayMs) => startTimer(callback, delayMs, true),
  clearTimeout: cancelTimer,
  clearInterval: cancelTimer,
});

/** Runs, once, each polling interval and retry delay of react-query that is at most `durationMs` long. */
export async function advanceQueryTimers(durationMs: number) {
  const dueTimers = [...pendingTimers.values()].filter(({ delayMs }) => delayMs <= durationMs);
  await act(async () => dueTimers.forEach(({ runCallback }) => runCallback()));
}
