/** The scheduled alarms without the notifications that iOS adds to repeat them every 20 s. */
export function listFirstAlarms(app) {
  return app
    .listScheduledAlarms()
    .filter(
      ([title, seconds], _, all) =>
        !all.some((other) => other[0] === title && other[1] === seconds - 20),
    );
}
