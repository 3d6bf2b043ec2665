import { FormPage } from '@/components/form-page';
import { PageTitle } from '@/components/headings';
import { useWearerForm, WearerFields } from '@/components/profile/wearer-form';

export default function NewProfileRoute() {
  const { control, saving } = useWearerForm(null);
  return (
    <FormPage saving={saving}>
      <PageTitle title="New profile" below="For anyone aged 6 or older." />
      <WearerFields control={control} />
    </FormPage>
  );
}
