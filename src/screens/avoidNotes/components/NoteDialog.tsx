import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {showToast} from '../../../components/overlays/toast';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Segmented} from '../../../components/Segmented';
import {TextButton} from '../../../components/TextButton';
import {useActions, useData} from '../../../hooks/useStore';
import {repeatProblem} from '../../../lib/messages/records';
import {
  avoidNoteFormSchema,
  type AvoidNote,
  type NoteDetails,
} from '../../../models/avoidNote';

const TYPES = {ingredient: 'Ingredient', care: 'Care'};

function NoteDialog({note, onClose}: {note?: AvoidNote; onClose(): void}) {
  const notes = useData(state => state.avoidNotes);
  const {saveNote, deleteNote, restoreNote} = useActions();
  const form = useForm({
    resolver: zodResolver(avoidNoteFormSchema),
    defaultValues: {
      type: note?.type ?? 'ingredient',
      text: note?.text ?? '',
      reason: note?.reason ?? '',
    },
  });
  const {control} = form;
  const type = useController({control, name: 'type'}).field;

  async function save(details: NoteDetails) {
    const message = repeatProblem(notes, details.text, note?.id);
    if (message) {
      form.setError('text', {message}, {shouldFocus: true});
    } else if ((await saveNote(details, note?.id)).ok) {
      onClose();
    }
  }

  async function removeNote(savedNote: AvoidNote) {
    if ((await deleteNote(savedNote.id)).ok) {
      onClose();
      showToast({
        text: `${savedNote.text} deleted`,
        action: {label: 'Undo', onPress: () => restoreNote(savedNote)},
      });
    }
  }

  return (
    <FormDialog
      title={note ? 'Edit avoid note' : 'New avoid note'}
      form={form}
      onSubmit={save}
      onDismiss={onClose}>
      <Segmented
        label="Type"
        options={TYPES}
        value={type.value}
        onChange={type.onChange}
      />
      <TextField
        control={control}
        name="text"
        label="What to avoid"
        autoFocus={!note}
      />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Optional"
        hint="Private, unless you include it in a message."
      />
      {note && (
        <TextButton
          label="Delete this note"
          tone="danger"
          onPress={() => removeNote(note)}
        />
      )}
    </FormDialog>
  );
}

/** Opens a note for editing, or a new one, over any screen. */
export function useNoteEditor() {
  const {present} = useOverlays();
  return (note?: AvoidNote) =>
    present(close => <NoteDialog note={note} onClose={close} />);
}
