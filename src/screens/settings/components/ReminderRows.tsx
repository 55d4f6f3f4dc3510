import {useState} from 'react';
import {View} from 'react-native';
import {RowGroup} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {showProblem} from '../../../components/overlays/toast';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Row} from '../../../components/Row';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {Bell, Clock, Eye} from '../../../constants/icons';
import {useAppStore, useData} from '../../../hooks/useStore';

export function ReminderRows() {
  const {notificationsOn, notifyTime, namesInReminders} = useData(
    state => state.settings,
  );
  const {actions, services} = useAppStore();
  const {pick} = useOverlays();
  const [denied, setDenied] = useState(false);

  async function toggle(wanted: boolean) {
    const allowed =
      wanted &&
      (await services.notifier.requestPermission().catch(() => false));
    setDenied(wanted && !allowed);
    await actions.changeSettings({notificationsOn: allowed});
  }

  async function pickTime() {
    const time = await pick({
      mode: 'time',
      title: 'Time of day',
      value: notifyTime,
    });
    if (time) {
      await actions.changeSettings({notifyTime: time});
    }
  }

  const openSystemSettings = () =>
    services.handOffs
      .openSystemSettings()
      .catch(() => showProblem('System settings could not be opened.'));

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label="Notifications"
          hint="One reminder on days with care due"
          value={notificationsOn}
          onChange={toggle}
        />
        <Row
          icon={Clock}
          title="Time of day"
          value={
            <View className="self-start rounded-xl bg-tint px-3 py-1.5">
              <Text
                variant="strong"
                tone="accent">{`Around ${notifyTime}`}</Text>
            </View>
          }
          onPress={pickTime}
        />
        <SwitchRow
          icon={Eye}
          label="Show names in reminders"
          hint="Others may see your lock screen"
          value={namesInReminders}
          onChange={on => actions.changeSettings({namesInReminders: on})}
        />
      </RowGroup>
      {denied && (
        <Notice
          text="Kempt is not allowed to send notifications. Allow them in system settings, then turn this on again."
          actions={[
            {label: 'Open system settings', onPress: openSystemSettings},
          ]}
        />
      )}
    </>
  );
}
