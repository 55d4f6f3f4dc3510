import {ActivityIndicator, View} from 'react-native';
import {useTokens} from '../themes/ThemeProvider';

/** The picture of waiting. The control around it carries the state. */
export function Spinner() {
  const {colors} = useTokens();
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors.muted} />
    </View>
  );
}
