import {View} from 'react-native';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<T extends string> {
  label: string;
  /** Each value's visible name, in order. */
  options: Record<T, string>;
  value: T;
  onChange(value: T): void;
}

export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>) {
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-page">
      {(Object.keys(options) as T[]).map(option => {
        const selected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={selected}
            className={`min-h-11 grow items-center justify-center rounded-control border-[3px] border-page px-2 ${
              selected ? 'bg-card' : 'bg-page'
            }`}
            onPress={() => onChange(option)}>
            <Text
              variant={selected ? 'strong' : 'small'}
              tone={selected ? 'accent' : 'ink'}>
              {options[option]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
