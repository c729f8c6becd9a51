const REPEAT_INTERVAL_SECONDS = 20;

/** The scheduled alarms without the notifications that iOS adds to repeat them. */
export function listFirstAlarms(app) {
  const alarms = app.listScheduledAlarms();
  const isRepeat = ([title, seconds]) =>
    alarms.some(
      ([otherTitle, otherSeconds]) =>
        otherTitle === title && otherSeconds === seconds - REPEAT_INTERVAL_SECONDS,
    );
  return alarms.filter((alarm) => !isRepeat(alarm));
}
