import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RenderErrorScreen } from '@/app/screens/RenderErrorScreen';
import { RuntimeContext, type Runtime } from '@/contexts/RuntimeContext';

import { BackdropProvider } from './BackdropProvider';

export function RuntimeProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  const { queryClient, errorReporter } = runtime;

  // A failed read stays in the cache, and would be thrown again after either recovery screen.
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary
          FallbackComponent={RenderErrorScreen}
          onError={(error) => errorReporter.logError('render', error)}
          onReset={() => queryClient.clear()}
        >
          <BackdropProvider>{children}</BackdropProvider>
        </ErrorBoundary>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
