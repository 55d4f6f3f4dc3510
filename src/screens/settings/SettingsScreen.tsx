import {version} from '../../../app.json';
import {RowGroup} from '../../components/Card';
import {useOverlays} from '../../components/overlays/useOverlays';
import {Row} from '../../components/Row';
import {Scroll} from '../../components/Screen';
import {Text} from '../../components/Text';
import {Info, ShieldCheck} from '../../constants/icons';
import {DISCLAIMER} from '../../constants/notices';
import {TabScreen} from '../../navigation/components/TabScreen';
import {useStack} from '../../navigation/routes';
import {AppearanceCard} from './components/AppearanceCard';
import {BackupRows} from './components/BackupRows';
import {PlusRows} from './components/PlusRows';
import {ReminderRows} from './components/ReminderRows';

export function SettingsScreen() {
  const stack = useStack();
  const {tell} = useOverlays();
  return (
    <TabScreen title="Settings" subtitle="Everything stays on this phone">
      <Scroll>
        <ReminderRows />
        <AppearanceCard />
        <BackupRows />
        <PlusRows />
        <RowGroup>
          <Row
            icon={Info}
            title="Disclaimer"
            chevron
            onPress={() => tell('Disclaimer', DISCLAIMER)}
          />
          <Row
            icon={ShieldCheck}
            title="Privacy"
            chevron
            onPress={() => stack.navigate('Privacy')}
          />
        </RowGroup>
        <Text
          variant="caption"
          className="py-1 text-center">{`Kempt ${version}`}</Text>
      </Scroll>
    </TabScreen>
  );
}
