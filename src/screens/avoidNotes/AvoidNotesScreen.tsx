import {Button} from '../../components/Button';
import {CardList, block, section} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {Intro} from '../../components/Intro';
import {Row} from '../../components/Row';
import {
  Ban,
  FlaskConical,
  MessageSquareText,
  Plus,
  ShieldBan,
} from '../../constants/icons';
import {useData} from '../../hooks/useStore';
import {AVOID_TYPES} from '../../models/avoidNote';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {useNoteEditor} from './components/NoteDialog';

const GROUPS = {
  ingredient: {title: 'Ingredients', icon: FlaskConical},
  care: {title: 'Care', icon: Ban},
};

export function AvoidNotesScreen({navigation}: ScreenProps<'AvoidNotes'>) {
  const notes = useData(state => state.avoidNotes);
  const edit = useNoteEditor();

  return (
    <StackScreen
      title="Avoid notes"
      action={
        <IconButton
          label="Add a note"
          icon={Plus}
          look="filled"
          onPress={edit}
        />
      }
      footer={
        <Button
          label="Compose a message"
          look={notes.length > 0 ? 'filled' : 'tonal'}
          icon={MessageSquareText}
          onPress={() => navigation.navigate('Composer', {})}
        />
      }>
      <CardList
        parts={[
          block(
            'intro',
            notes.length > 0 ? (
              <Intro text="Every message you compose lists these. Reasons stay private unless you add them." />
            ) : (
              <EmptyState
                icon={ShieldBan}
                title="Say it once"
                text="Note an ingredient or a kind of care that you would rather avoid. Kempt lists it in every message you compose for a salon, clinic or gym.">
                <Button label="Add your first note" onPress={edit} />
              </EmptyState>
            ),
          ),
          ...AVOID_TYPES.map(type =>
            section({
              key: type,
              title: GROUPS[type].title,
              rows: notes.filter(note => note.type === type),
              draw: note => (
                <Row
                  title={note.text}
                  detail={note.reason}
                  leading={<IconTile glyph={GROUPS[type].icon} />}
                  chevron
                  onPress={() => edit(note)}
                />
              ),
            }),
          ),
        ]}
      />
    </StackScreen>
  );
}
