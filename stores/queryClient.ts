import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  // A failure is shown at once, with Retry, so a request neither retries nor waits for a connection.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
