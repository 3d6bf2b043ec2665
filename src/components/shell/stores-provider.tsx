import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StoresContext } from '@/hooks/use-stores';
import type { Services } from '@/services/services';
import type { Stores } from '@/store/stores';

// The database is local: no network to wait for, and no reason to keep an
// answer that no screen shows.
const LOCAL = { networkMode: 'always', retry: false, gcTime: 0 } as const;

interface StoresProviderProps {
  stores: Stores;
  services: Services;
  children: ReactNode;
}

export function StoresProvider({
  stores,
  services,
  children,
}: StoresProviderProps) {
  const provided = useMemo(() => ({ stores, services }), [stores, services]);
  const [queries] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: LOCAL, mutations: LOCAL } }),
  );

  useEffect(
    () =>
      stores.log.onChange(({ deletedId }) => {
        // A deleted meal's own screen keeps its content while it slides away.
        void queries.invalidateQueries({
          predicate: ({ queryKey: [kind, id] }) =>
            !(kind === 'report' && id === deletedId),
        });
      }),
    [stores, queries],
  );

  return (
    <StoresContext value={provided}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </StoresContext>
  );
}
