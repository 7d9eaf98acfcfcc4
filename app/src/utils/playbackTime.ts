/** Returns "0:07", "12:30" or "1:02:03". */
export function formatPlaybackTime(timeSec: number): string {
  const hours = Math.floor(timeSec / 3600);
  const minutes = Math.floor(timeSec / 60) % 60;
  const seconds = String(Math.floor(timeSec) % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
