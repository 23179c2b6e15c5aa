import { SECOND } from '@goodcheck/rules/clock';
import axios from 'axios';
import type { Context } from '../../context';

export const TIMEOUT_MS = 10 * SECOND;
const MAX_BYTES = 8 * 1024 * 1024;

export interface Downloader {
  /** Resolves with any status. Rejects if no whole answer came in time. */
  get: (url: string, accept: string) => Promise<{ status: number; data: Buffer }>;
  /** Drops every request, now and from now on. */
  close: () => void;
}

/** Asks the weather service's servers, which want to know who is asking. */
export function createDownloader({ settings, clock }: Context): Downloader {
  const contact = settings.MAIL_FROM.replace(/^.*<|>.*$/g, '');
  const userAgent = `Goodcheck (${settings.PUBLIC_URL}, ${encodeURI(contact)})`;
  const underWay = new Set<AbortController>();
  let closed = false;

  return {
    async get(url, accept) {
      const request = new AbortController();
      if (closed) request.abort();
      underWay.add(request);
      const cancelTimeout = clock.after(TIMEOUT_MS, () => request.abort());
      try {
        return await axios.get<Buffer>(url, {
          headers: { accept, 'user-agent': userAgent },
          responseType: 'arraybuffer',
          signal: request.signal,
          validateStatus: null,
          maxContentLength: MAX_BYTES,
          maxRedirects: 3,
          beforeRedirect({ href }) {
            if (new URL(href as string).origin !== new URL(url).origin)
              throw new Error('It leads to another host');
          },
        });
      } finally {
        cancelTimeout();
        underWay.delete(request);
      }
    },
    close() {
      closed = true;
      for (const request of underWay) request.abort();
    },
  };
}
