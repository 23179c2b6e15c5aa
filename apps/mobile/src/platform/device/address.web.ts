/** Keeps the next person from signing in on the last one's screen. An invite is still wanted. */
export function resetAddress(): void {
  if (!location.pathname.startsWith('/join/')) history.replaceState(null, '', '/');
}

/** Has the browser ask before Back, a reload or a close ends the page. Gives the way to stop. */
export function askBeforeLeaving(onLeave: () => void): () => void {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  addEventListener('pagehide', onLeave);
  return () => {
    removeEventListener('beforeunload', ask);
    removeEventListener('pagehide', onLeave);
  };
}
