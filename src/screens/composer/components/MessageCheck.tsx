import {View} from 'react-native';
import {Notice} from '../../../components/Notice';
import {Info, ShieldCheck} from '../../../constants/icons';
import {useData} from '../../../hooks/useStore';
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
  const unreadable = useData(state => state.unreadable.includes('avoidNotes'));
  if (unreadable) {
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
      <Notice
        tone={chosenCount > 0 ? 'good' : 'warning'}
        icon={ShieldCheck}
        text={allInWords(chosenCount, notes.length - chosenCount)}
      />
    );
  }
  const groups =
    missing.length > MOST_NOTICES ? [missing] : missing.map(note => [note]);
  return groups.map(group => {
    const names = listOf(group.map(note => note.text));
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
          text={`You edited ${edited}, so your latest choice is not in the message.`}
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
