import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {ChevronRight} from '../../../constants/icons';
import type {Figure, Period} from '../../../lib/budget';
import {yen} from '../../../lib/words';
import {useStack} from '../../../navigation/routes';
import {FIGURES} from '../figures';

export function AmountLine({
  label,
  amount,
  strong,
}: {
  label: string;
  amount: number;
  strong?: boolean;
}) {
  const look = {
    variant: strong ? 'strong' : 'small',
    tone: amount < 0 ? 'danger' : 'ink',
  } as const;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${yen(amount)}`}
      className="flex-row flex-wrap justify-between gap-x-3">
      <Text {...look}>{label}</Text>
      <Text {...look}>{yen(amount)}</Text>
    </View>
  );
}

interface Props {
  figure: Figure;
  period: Period;
  value: string;
  /** A main figure stands in a tile, and a lesser one on a line. */
  tile?: boolean;
}

/** A figure that opens the lines behind it. */
export function FigureButton({figure, period, value, tile}: Props) {
  const stack = useStack();
  const {name} = FIGURES[figure];
  return (
    <Touchable
      aria-label={`${name}, ${value}`}
      className={`min-h-11 flex-row items-center gap-1 ${
        tile ? 'grow rounded-control bg-page py-2 pl-3 pr-1.5' : 'pl-4 pr-3'
      }`}
      onPress={() => stack.navigate('BudgetLines', {figure, period})}>
      <View
        className={
          tile
            ? 'grow'
            : 'flex-1 flex-row flex-wrap items-center justify-between gap-x-3'
        }>
        <Text variant="caption" tone="muted">
          {name}
        </Text>
        <Text variant={tile ? 'label' : 'small'}>{value}</Text>
      </View>
      <Icon glyph={ChevronRight} tone="muted" size={16} />
    </Touchable>
  );
}
