import type {ReactNode} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useOneAtATime} from '../useOneAtATime';
import {Dialog} from './Dialog';
import {useOverlays} from './useOverlays';

interface Props<T extends FieldValues, Output> {
  title: string;
  accept?: string;
  form: UseFormReturn<T, unknown, Output>;
  children: ReactNode;
  /** Closes the dialog itself once it has saved, so a failure keeps the text. */
  onSubmit(values: Output): unknown;
  onDismiss(): void;
}

/** A short form over the current screen. It asks before dropping what was typed. */
export function FormDialog<T extends FieldValues, Output>({
  title,
  accept = 'Save',
  form,
  children,
  onSubmit,
  onDismiss,
}: Props<T, Output>) {
  const {confirmDiscard} = useOverlays();
  const {isDirty} = useFormState({control: form.control});
  const alone = useOneAtATime();

  async function dismiss() {
    if (!isDirty || (await confirmDiscard())) {
      onDismiss();
    }
  }

  return (
    <Dialog
      title={title}
      accept={accept}
      onAccept={() => alone(form.handleSubmit(values => onSubmit(values)))}
      onDismiss={dismiss}>
      {children}
    </Dialog>
  );
}
