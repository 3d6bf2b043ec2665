import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useAttempt, type Attempt } from './use-attempt';

export interface FormSaving extends Attempt {
  unsaved: boolean;
  submit: () => void;
}

/** A form that is saved once. A failed save keeps what was typed. */
export function useSavedForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  save: (values: Values) => Promise<unknown>,
) {
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues,
  });
  const { run, busy, failed, done } = useAttempt(save);

  function submit() {
    // The screen can still be tapped while it slides away.
    if (!done) void handleSubmit(run)();
  }

  const saving: FormSaving = {
    busy,
    failed,
    done,
    unsaved: formState.isDirty,
    submit,
    retry: submit,
  };
  return { control, saving };
}
