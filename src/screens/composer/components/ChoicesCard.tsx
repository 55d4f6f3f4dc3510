import {memo, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {ChevronDown, ChevronUp, Plus} from '../../../constants/icons';
import {toggled} from '../../../lib/lists';
import type {Choices} from '../../../lib/messages/choices';
import type {AvoidNote} from '../../../models/avoidNote';
import type {CareItem} from '../../../models/careItem';
import {useNoteEditor} from '../../avoidNotes/components/NoteDialog';
import {DateChips} from './DateChips';
import {OtherServiceChip} from './OtherServiceChip';

/** More chips than this would push the message out of view. */
const MOST_UNFOLDED = 6;

interface GroupProps {
  label: string;
  options?: {id: string; label: string; selected: boolean}[];
  onToggle?(id: string): void;
  /** Chips that always show. */
  children: ReactNode;
}

function Group({label, options = [], onToggle, children}: GroupProps) {
  const [open, setOpen] = useState(false);
  const folds = options.length > MOST_UNFOLDED;
  const chosen = options.filter(option => option.selected).length;
  return (
    <View className="gap-1">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <ChipGroup label={label}>
        {folds && (
          <Chip
            selected
            label={`${chosen} of ${options.length} chosen`}
            icon={open ? ChevronUp : ChevronDown}
            expanded={open}
            onPress={() => setOpen(!open)}
          />
        )}
        {(open || !folds) &&
          options.map(({id, ...chip}) => (
            <Chip
              key={id}
              role="checkbox"
              {...chip}
              onPress={() => onToggle?.(id)}
            />
          ))}
        {children}
      </ChipGroup>
    </View>
  );
}

interface Props {
  items: readonly CareItem[];
  notes: readonly AvoidNote[];
  choices: Choices;
  onChoose(patch: Partial<Choices>): void;
}

/** Memoised, so that typing in the message does not redraw it. */
export const ChoicesCard = memo(({items, notes, choices, onChoose}: Props) => {
  const {itemIds, leftOut} = choices;
  const addNote = useNoteEditor();
  return (
    <Card className="gap-2 px-4 pb-4 pt-3">
      <Group
        label="Service"
        options={items.map(({id, title}) => ({
          id,
          label: title,
          selected: itemIds.includes(id),
        }))}
        onToggle={id => onChoose({itemIds: toggled(itemIds, id)})}>
        <OtherServiceChip
          value={choices.otherService}
          onChange={otherService => onChoose({otherService})}
        />
      </Group>
      <Group
        label="Avoid"
        options={notes.map(({id, text}) => ({
          id,
          label: text,
          selected: !leftOut.includes(id),
        }))}
        onToggle={id => onChoose({leftOut: toggled(leftOut, id)})}>
        <Chip label="Add a note" icon={Plus} onPress={addNote} />
      </Group>
      {notes.some(note => note.reason) && (
        <SwitchRow
          label="Include my reasons"
          value={choices.withReasons}
          onChange={withReasons => onChoose({withReasons})}
        />
      )}
      <Group label="Preferred dates">
        <DateChips
          dates={choices.dates}
          onChange={dates => onChoose({dates})}
        />
      </Group>
    </Card>
  );
});
