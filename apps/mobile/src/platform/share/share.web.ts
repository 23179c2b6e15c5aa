async function share(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    // Closing the sheet is reported as an error.
    if ((error as DOMException).name !== 'AbortError') throw error;
  }
}

export const shareText = 'share' in navigator ? share : null;
