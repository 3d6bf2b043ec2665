import type { ReactNode } from 'react';
import type { FormSaving } from '@/hooks/use-saved-form';
import { BackBar } from './back-bar';
import { WriteFailure } from './failures';
import { FormExit } from './form-exit';
import { Page } from './page';
import { PillButton } from './pill-button';

/** After a failure it gives way to Retry, so that the form keeps room above the keyboard. */
export function SaveButton({
  label,
  saving,
}: {
  label: string;
  saving: FormSaving;
}) {
  if (saving.failed) return <WriteFailure attempt={saving} />;
  return <PillButton label={label} onPress={saving.submit} />;
}

interface FormPageProps {
  saving: FormSaving;
  /** What the form edits was deleted, so there is nothing left to save. */
  deleted?: boolean;
  children: ReactNode;
}

export function FormPage({ saving, deleted = false, children }: FormPageProps) {
  return (
    <Page
      header={<BackBar />}
      footer={<SaveButton label="Save" saving={saving} />}
    >
      {children}
      <FormExit unsaved={saving.unsaved} finished={saving.done || deleted} />
    </Page>
  );
}
