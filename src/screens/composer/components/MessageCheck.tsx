import {View} from 'react-native';
import {Notice} from '../../../components/Notice';
import {Info, ShieldCheck} from '../../../constants/icons';
import {formatNotes} from '../../../lib/messages/check';
import type {SectionName} from '../../../lib/messages/template';
import {countOf, listOf} from '../../../lib/words';
import type {Composer} from '../useComposer';

/** Past this, one notice names them all, so that the message stays in view. */
const MOST_NOTICES = 4;

const SECTION_NAMES: Record<SectionName, string> = {
  greeting: 'the greeting',
  services: 'the service',
  ingredient: 'the ingredient list',
  care: 'the care list',
  dates: 'the dates',
  closing: 'the closing',
};

function allInWords(chosen: number, leftOut: number) {
  const kind = leftOut > 0 ? 'chosen note' : 'avoid note';
  const present =
    chosen > 1 ? `All ${countOf(chosen, kind)} are` : `Your ${kind} is`;
  return [
    chosen > 0 && `${present} in this message.`,
    leftOut > 0 && `You left out ${countOf(leftOut, 'note')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function NoteCheck({composer}: {composer: Composer}) {
  const {notes, missing, chosenCount, addNotes} = composer;
  if (composer.areNotesUnreadable) {
    return (
      <Notice text="Your avoid notes could not be loaded, so this message has not been checked against them." />
    );
  }
  if (notes.length === 0) {
    return (
      <Notice
        tone="accent"
        icon={Info}
        text="You have no avoid notes to list."
      />
    );
  }
  if (missing.length === 0) {
    return (
      composer.unexpectedNotes.length === 0 && (
        <Notice
          tone={chosenCount > 0 ? 'good' : 'warning'}
          icon={ShieldCheck}
          text={allInWords(chosenCount, notes.length - chosenCount)}
        />
      )
    );
  }
  const groups =
    missing.length > MOST_NOTICES ? [missing] : missing.map(note => [note]);
  return groups.map(group => {
    const names = formatNotes(group);
    const onPress = () => addNotes(group);
    return (
      <Notice
        key={group[0]!.id}
        text={`Not in this message: ${names}`}
        actions={[
          group.length > 1
            ? {label: 'Add all', onPress}
            : {label: 'Add', about: names, onPress},
        ]}
      />
    );
  });
}

/** Says, as the text changes, whether it holds what it should and no more. */
export function MessageCheck({
  composer,
  onRebuild,
}: {
  composer: Composer;
  onRebuild(): void;
}) {
  const edited = listOf(
    composer.editedSections.map(name => SECTION_NAMES[name]),
  );
  return (
    <View className="gap-1.5">
      <NoteCheck composer={composer} />
      {composer.unexpectedNotes.map(note => (
        <Notice
          key={note.id}
          text={`Left out, but still in this message: ${note.text}`}
          actions={[
            {
              label: 'Remove',
              about: note.text,
              onPress: () => composer.removeNote(note),
            },
          ]}
        />
      ))}
      {composer.exposedReasons.map(reason => (
        <Notice
          key={reason}
          text={`A private reason is in this message: ${reason}`}
          actions={[
            {
              label: 'Remove',
              about: reason,
              onPress: () => composer.removeReason(reason),
            },
          ]}
        />
      ))}
      {!!edited && (
        <Notice
          text={`You edited ${edited}, so it was not rewritten for your latest choice.`}
          actions={[
            {
              label: 'Rebuild from template',
              about: 'with your latest choices',
              onPress: onRebuild,
            },
          ]}
        />
      )}
    </View>
  );
}
