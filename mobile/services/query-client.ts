import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
    defaultOptions: {
        // A home server may be reachable with no internet, so calls are always tried.
        queries: { networkMode: 'always', retry: false, staleTime: 2000 },
        mutations: { networkMode: 'always' },
    },
});
