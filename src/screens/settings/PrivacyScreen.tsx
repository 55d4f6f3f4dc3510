import {RowGroup} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Row} from '../../components/Row';
import {Scroll} from '../../components/Screen';
import {Text} from '../../components/Text';
import {
  Bell,
  MessageSquareText,
  ShieldCheck,
  Sparkles,
  Upload,
} from '../../constants/icons';
import {StackScreen} from '../../navigation/components/StackScreen';

const PROMISES = [
  {
    icon: ShieldCheck,
    title: 'Your records stay here',
    text: 'Kempt has no account, server, advertising, analytics or tracking. Nothing you enter reaches us or anyone else.',
  },
  {
    icon: MessageSquareText,
    title: 'It never books or sends',
    text: 'A message, a call or a booking page is handed to another app, and you take it from there.',
  },
  {
    icon: Bell,
    title: 'Reminders are discreet',
    text: 'They are made on this phone, and give only a count unless you ask for names.',
  },
  {
    icon: Upload,
    title: 'Backups are yours',
    text: 'Kempt stays out of cloud backups, so export before you change phones. Anyone who has the file can read it.',
  },
  {
    icon: Sparkles,
    title: 'Only the store is contacted',
    text: 'Kempt asks your app store about Kempt Plus, and makes no other connection.',
  },
];

export function PrivacyScreen() {
  return (
    <StackScreen title="Privacy">
      <Scroll>
        <RowGroup>
          {PROMISES.map(({icon, title, text}) => (
            <Row key={title} leading={<IconTile glyph={icon} />} title={title}>
              <Text variant="small" tone="muted">
                {text}
              </Text>
            </Row>
          ))}
        </RowGroup>
      </Scroll>
    </StackScreen>
  );
}
