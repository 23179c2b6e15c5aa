import { searchMessages, type MessagePage } from '@goodcheck/contracts/messages';
import { findMatches, parseQuery } from '@goodcheck/rules/search';
import type { Api } from '../core/api';
import { isPassing } from '../core/retry';
import type { Store } from '../core/store';
import type { Link } from '../link/link';
import type { History } from './history';

export interface SearchPage extends MessagePage {
  /** The server could not be asked, so only the messages on this device were searched. */
  cachedOnly: boolean;
}

export type Search = (hubId: string, q: string, cursor?: string) => Promise<SearchPage>;

export function createSearch(api: Api, link: Link, history: Store<History>): Search {
  function searchCache(q: string): SearchPage {
    const query = parseQuery(q);
    const items = Object.values(history.getState().threads)
      .flatMap(({ messages }) => messages)
      .filter(({ text }) => findMatches(text ?? '', query).length > 0)
      .sort((a, b) => b.seq - a.seq);
    return { items, cachedOnly: true };
  }

  return async (id, q, cursor) => {
    if (link.state.getState().mode !== 'cloud') return searchCache(q);
    try {
      const page = await api.call(searchMessages, { params: { id }, query: { q, cursor } });
      return { ...page, cachedOnly: false };
    } catch (error) {
      if (isPassing(error) && !cursor) return searchCache(q);
      throw error;
    }
  };
}
