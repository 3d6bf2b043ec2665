import { useLocalSearchParams } from 'expo-router';
import { FormPage } from '@/components/form-page';
import { PageTitle } from '@/components/headings';
import { useWearerForm, WearerFields } from '@/components/profile/wearer-form';
import { useStores } from '@/hooks/use-stores';

export default function NewProfileRoute() {
  const { household } = useStores();
  // Someone added under "Who is eating?" is about to eat.
  const { eating } = useLocalSearchParams<{ eating?: string }>();
  const { control, saving } = useWearerForm(
    eating ? household.addAsActive : household.add,
  );
  return (
    <FormPage saving={saving}>
      <PageTitle title="New profile" below="For anyone aged 6 or older." />
      <WearerFields control={control} />
    </FormPage>
  );
}
