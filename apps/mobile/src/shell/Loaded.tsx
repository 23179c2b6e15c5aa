import { explain } from '@goodcheck/client/core/notices';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner, Button, EmptyState, Loading } from '../design-system';

interface Props<T> {
  query: UseQueryResult<T>;
  /** What is being read, in lower case: "your hubs". */
  what: string;
  children: (data: T) => ReactNode;
}

/** A query's loading, failed and out-of-date states, around its content. */
export function Loaded<T>({ query, what, children }: Props<T>) {
  const retry = () => void query.refetch();
  if (query.data !== undefined) {
    return (
      <>
        {query.isError && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            text="Can’t refresh. This may be out of date."
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!query.isError) return <Loading label={`Loading ${what}…`} />;
  return (
    <EmptyState
      icon="cloud-offline"
      colour="warning"
      title={`Can’t load ${what}`}
      text={explain(query.error)}
    >
      <Button label="Try again" busy={query.isFetching} onPress={retry} />
    </EmptyState>
  );
}
