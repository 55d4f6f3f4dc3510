import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useState} from 'react';
import {Platform, View} from 'react-native';
import {Dialog} from '../components/overlays/Dialog';
import {dayOf, instantAt, timeOf} from '../lib/dates';
import type {PickerProps} from '../services/picker';
import {useTokens} from '../themes/ThemeProvider';

// No zone changed its clocks on this day, so every time of day exists on it.
const PLAIN_DAY = '2001-01-15';

function pickerOptions({mode, value, min, max}: PickerProps) {
  return {
    mode,
    // Noon keeps the Date on its day, whatever the clocks do that night.
    value:
      mode === 'date' ? instantAt(value, '12:00') : instantAt(PLAIN_DAY, value),
    minimumDate: min ? instantAt(min, '00:00') : undefined,
    maximumDate: max ? instantAt(max, '23:59') : undefined,
  };
}

const READERS = {date: dayOf, time: timeOf};

function AndroidPicker(props: PickerProps) {
  const [request] = useState(props);
  useEffect(() => {
    const cancel = () => request.onClose();
    DateTimePickerAndroid.open({
      ...pickerOptions(request),
      onValueChange: (_, date) => request.onClose(READERS[request.mode](date)),
      onDismiss: cancel,
      onError: cancel,
    });
  }, [request]);
  return null;
}

/** iOS gives no event for accepting the preset, so the dialog has its own Done. */
function IosPicker(props: PickerProps) {
  const {mode, title, onClose} = props;
  const {colors, scheme} = useTokens();
  const [value, setValue] = useState(props.value);
  return (
    <Dialog
      title={title}
      accept="Done"
      onAccept={() => onClose(value)}
      onDismiss={onClose}>
      <View className="items-center">
        <DateTimePicker
          {...pickerOptions({...props, value})}
          accessibilityLabel={title}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          themeVariant={scheme}
          onValueChange={(_, date) => setValue(READERS[mode](date))}
        />
      </View>
    </Dialog>
  );
}

export function Picker(props: PickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <IosPicker {...props} />
  );
}
