import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {Chip} from '../../../components/Chip';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import type {Close} from '../../../components/overlays/OverlayHost';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Plus} from '../../../constants/icons';
import {serviceFormSchema} from '../../../models/messageDraft';

function ServiceDialog({onClose}: {onClose: Close<string>}) {
  const form = useForm({
    resolver: zodResolver(serviceFormSchema),
    defaultValues: {service: ''},
  });
  return (
    <FormDialog
      title="What would you like to book?"
      accept="Add"
      form={form}
      onSubmit={({service}) => onClose(service)}
      onDismiss={onClose}>
      <TextField
        control={form.control}
        name="service"
        label="Service"
        autoFocus
      />
    </FormDialog>
  );
}

/** A service that is typed for this message, rather than kept as a care item. */
export function OtherServiceChip({
  value,
  onChange,
}: {
  value: string;
  onChange(service: string): void;
}) {
  const {present} = useOverlays();
  const ask = async () =>
    onChange(
      (await present<string>(close => <ServiceDialog onClose={close} />)) ?? '',
    );
  return value ? (
    <Chip role="checkbox" selected label={value} onPress={() => onChange('')} />
  ) : (
    <Chip label="Add a service" icon={Plus} onPress={ask} />
  );
}
