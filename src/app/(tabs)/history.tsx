import { PageTitle } from '@/components/headings';
import { HistoryList, NoMealsYet } from '@/components/history/history-list';
import { Page } from '@/components/page';
import { useActiveProfile } from '@/hooks/use-stores';

export default function HistoryRoute() {
  const profile = useActiveProfile();
  if (profile) return <HistoryList key={profile.id} profile={profile} />;
  return (
    <Page inTabs>
      <PageTitle title="History" />
      <NoMealsYet />
    </Page>
  );
}
