import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useMealReport } from '@/hooks/meal-queries';
import type { MealReport } from '@/store/meal-log';
import { BackBar } from '../back-bar';
import { ReadFailure, Reading } from '../failures';
import { Page } from '../page';
import { DeadEnd } from '../shell/dead-end';

interface MealRouteProps {
  page: ComponentType<{ report: MealReport }>;
}

/** Reads the meal that the route names, and shows `page` once it is there. */
export function MealRoute({ page: MealPage }: MealRouteProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMealReport(id);

  if (query.data) return <MealPage key={id} report={query.data} />;
  if (query.data === null) {
    return (
      <DeadEnd
        title="This meal is no longer here"
        detail="It may have been deleted."
      />
    );
  }
  return (
    <Page header={<BackBar />}>
      {query.isError ? <ReadFailure onRetry={query.refetch} /> : <Reading />}
    </Page>
  );
}
