const clocks = {};

/** "2027-01-05 21:30", which is how Swedish writes it, and a spreadsheet reads it. */
export function localTime(time, timeZone) {
  clocks[timeZone] ??= new Intl.DateTimeFormat('sv', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone,
  });
  return clocks[timeZone].format(Date.parse(time));
}
