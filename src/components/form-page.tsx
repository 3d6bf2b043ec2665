import type { ReactNode } from 'react';
import type { FormSaving } from '@/hooks/use-saved-form';
import { BackBar } from './back-bar';
import { WriteFailure } from './failures';
import { FormExit } from './form-exit';
import { Page } from './page';
import { PillButton } from './pill-button';

interface FormPageProps {
  saving: FormSaving;
  /** What the form edits was deleted, so there is nothing left to save. */
  deleted?: boolean;
  children: ReactNode;
}

export function FormPage({ saving, deleted = false, children }: FormPageProps) {
  const footer = (
    <>
      <WriteFailure attempt={saving} />
      <PillButton label="Save" onPress={saving.submit} />
    </>
  );
  return (
    <Page header={<BackBar />} footer={footer}>
      {children}
      <FormExit unsaved={saving.unsaved} finished={saving.done || deleted} />
    </Page>
  );
}
