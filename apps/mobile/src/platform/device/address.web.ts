/** Keeps the next person from signing in on the last one's screen. An invite is still wanted. */
export function resetAddress(): void {
  if (!location.pathname.startsWith('/join/')) history.replaceState(null, '', '/');
}
