import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Bar} from '../../../components/Bar';
import {Button} from '../../../components/Button';
import {Card, RowDivider} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Ring} from '../../../components/Ring';
import {Text} from '../../../components/Text';
import {AREAS} from '../../../constants/areas';
import {Wallet} from '../../../constants/icons';
import {
  totalOf,
  totalsByArea,
  type BudgetLines,
  type Period,
} from '../../../lib/budget';
import {yen} from '../../../lib/words';
import {AmountLine, FigureButton} from './Amounts';

interface RemainingProps {
  amount?: number;
  planned: number;
  onSetAmount(): void;
}

function Remaining({amount, planned, onSetAmount}: RemainingProps) {
  if (amount === undefined) {
    return (
      <>
        <Ring size={92} progress={0} label="No budget set">
          <Icon glyph={Wallet} size={30} />
        </Ring>
        <View className="flex-1 basis-32 items-start gap-2">
          <Text variant="small" tone="muted">
            Set an amount to see what remains.
          </Text>
          <Button small label="Set a budget" onPress={onSetAmount} />
        </View>
      </>
    );
  }
  const over = planned > amount;
  const share = planned && planned / amount;
  const percent = share < 10 ? `${Math.round(100 * share)}%` : 'Over';
  const remaining = yen(amount - planned);
  return (
    <>
      <Ring
        size={92}
        progress={share}
        tone={over ? 'danger' : 'accent'}
        label={`${percent} planned`}>
        <Text variant="figure">{percent}</Text>
        <Text variant="fine" tone="muted">
          planned
        </Text>
      </Ring>
      <View accessible role="group" aria-label={`Remaining, ${remaining}`}>
        <Text variant="caption" tone="muted">
          Remaining
        </Text>
        <Text
          variant="display"
          tone={over ? 'danger' : 'ink'}
          maxFontSizeMultiplier={1.3}>
          {remaining}
        </Text>
        <Text variant="caption" tone="muted">{`of ${yen(amount)}`}</Text>
      </View>
    </>
  );
}

interface Props extends Omit<RemainingProps, 'planned'> {
  lines: BudgetLines;
  period: Period;
  /** Stands at the top of the card. */
  children: ReactNode;
}

export function BudgetCard({
  amount,
  lines,
  period,
  children,
  onSetAmount,
}: Props) {
  const planned = totalOf(lines.planned);
  const extras = (['oneOffs', 'laterRepeats'] as const).filter(
    figure => lines[figure].length > 0,
  );
  const left =
    amount === undefined
      ? null
      : amount - planned - totalOf([...lines.oneOffs, ...lines.laterRepeats]);

  return (
    <Card className={children ? 'pt-1' : 'pt-4'}>
      <View className="px-1">{children}</View>
      <View className="gap-3 px-4 pb-4">
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
          <Remaining
            amount={amount}
            planned={planned}
            onSetAmount={onSetAmount}
          />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <FigureButton
            tile
            figure="planned"
            period={period}
            value={yen(planned)}
          />
          <FigureButton
            tile
            figure="undecided"
            period={period}
            value={String(lines.undecided.length)}
          />
        </View>
        {totalsByArea(lines.planned).map(area => (
          <View key={area.areaId} className="gap-1">
            <AmountLine label={AREAS[area.areaId].name} amount={area.amount} />
            <Bar
              label={`${AREAS[area.areaId].name}, share of planned`}
              progress={area.amount / planned}
            />
          </View>
        ))}
      </View>
      {extras.length > 0 && <RowDivider />}
      {extras.map(figure => (
        <FigureButton
          key={figure}
          figure={figure}
          period={period}
          value={yen(totalOf(lines[figure]))}
        />
      ))}
      {extras.length > 0 && left !== null && (
        <View className="px-4 pb-4 pt-1">
          <AmountLine strong label="Left after those" amount={left} />
        </View>
      )}
    </Card>
  );
}
