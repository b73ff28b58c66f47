/** Returns the time zone in which it is now between 12:00 and 13:00, so that no test crosses local midnight. */
export function getMiddayTimeZone() {
  // The sign of an Etc/GMT zone is the inverse of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
