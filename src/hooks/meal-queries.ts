// Each key holds all that its answer depends on, so a slow answer for another
// profile or period can never take the current one's place.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Day } from '@/lib/calendar';
import type { Period } from '@/lib/periods';
import { useStores } from './use-stores';

export function useMealReport(id: string) {
  const { log } = useStores();
  return useQuery({
    queryKey: ['report', id],
    queryFn: () => log.readReport(id),
  });
}

export function useLastMeal(profileId: string) {
  const { log } = useStores();
  return useQuery({
    queryKey: ['last', profileId],
    queryFn: () => log.readLast(profileId),
  });
}

export function useMealCount(profileId: string) {
  const { log } = useStores();
  return useQuery({
    queryKey: ['count', profileId],
    queryFn: () => log.readCount(profileId),
  });
}

export function usePeriodMeals(profileId: string, period: Period) {
  const { log } = useStores();
  return useQuery({
    queryKey: ['period', profileId, period],
    queryFn: () => log.readPeriod(profileId, period),
  });
}

export function useHistory(profileId: string) {
  const { log } = useStores();
  return useInfiniteQuery({
    queryKey: ['history', profileId],
    queryFn: ({ pageParam }) => log.readPage(profileId, pageParam),
    initialPageParam: null as Day | null,
    getNextPageParam: (page) => page.nextBefore,
    select: (history) => history.pages.flatMap((page) => page.meals),
  });
}
