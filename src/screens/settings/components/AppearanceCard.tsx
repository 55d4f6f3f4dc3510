import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Gradient} from '../../../components/Gradient';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useActions, useData} from '../../../hooks/useStore';
import {capitalise} from '../../../lib/words';
import {PALETTE_KEYS} from '../../../models/settings';
import {swatchOf} from '../../../themes/tokens';

const MODES = {light: 'Light', dark: 'Dark', system: 'System'};

export function AppearanceCard() {
  const settings = useData(state => state.settings);
  const {changeSettings} = useActions();
  return (
    <Card className="gap-2 px-4 pb-2.5 pt-4">
      <Segmented
        label="Appearance"
        options={MODES}
        value={settings.themeMode}
        onChange={themeMode => changeSettings({themeMode})}
      />
      <View
        collapsable={false}
        role="radiogroup"
        aria-label="Palette"
        className="flex-row flex-wrap">
        {PALETTE_KEYS.map(palette => {
          const selected = palette === settings.palette;
          return (
            <Touchable
              key={palette}
              role="radio"
              aria-checked={selected}
              className="grow items-center gap-0.5 rounded-control p-1"
              onPress={() => changeSettings({palette})}>
              <View
                className={`rounded-full border-2 p-0.5 ${
                  selected ? 'border-accent' : 'border-card'
                }`}>
                <View className="h-10 w-10 overflow-hidden rounded-full">
                  <Gradient colors={swatchOf(palette)} />
                </View>
              </View>
              <Text variant="caption" tone={selected ? 'ink' : 'muted'}>
                {capitalise(palette)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
