import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import type { ErrorReporter } from '@/core/errors/errorReporter';
import type { Database, DataTopic } from '@/database/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly DataTopic[] };
  }
}

const UNUSED_QUERY_RETENTION_MS = 30_000;

/** A cached read stays fresh until a transaction changes one of the topics in its `meta`. */
export function createQueryClient(database: Database, errorReporter: ErrorReporter): QueryClient {
  // The default is one timer per query, which makes React commit the rows of a batch one by one.
  notifyManager.setScheduler(queueMicrotask);
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => errorReporter.logError(String(query.queryKey[0]), error),
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: UNUSED_QUERY_RETENTION_MS,
        retry: false,
      },
    },
  });

  database.subscribe((changedTopics) => {
    const queries = new Set(
      queryClient
        .getQueryCache()
        .getAll()
        .filter(({ meta }) => meta?.topics.some((topic) => changedTopics.includes(topic))),
    );
    const filters = { predicate: queries.has.bind(queries) };
    // invalidateQueries does not restart a first fetch, which may have read the earlier state.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
  return queryClient;
}
