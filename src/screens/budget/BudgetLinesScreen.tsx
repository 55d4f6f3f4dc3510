import {CardList, block, section} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {Intro} from '../../components/Intro';
import {useOverlays} from '../../components/overlays/useOverlays';
import {Text} from '../../components/Text';
import {Wallet} from '../../constants/icons';
import {useCare, useToday} from '../../hooks/useStore';
import {budgetLines, totalOf, type Line} from '../../lib/budget';
import {priceWords} from '../../lib/care/describe';
import {dotted, spanWords, yen} from '../../lib/words';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {ItemLink} from '../care/components/ItemLink';
import {PriceDialog} from './components/PriceDialog';
import {FIGURES} from './figures';

export function BudgetLinesScreen({route}: ScreenProps<'BudgetLines'>) {
  const {figure, period} = route.params;
  const {name, meaning} = FIGURES[figure];
  const today = useToday();
  const lines = budgetLines(useCare(), period, today)[figure];
  const total = totalOf(lines);
  const {present} = useOverlays();

  const draw = ({item, done, toCome, amount}: Line) => (
    <ItemLink
      item={item}
      detail={dotted(
        done > 0 && `${done} done`,
        toCome > 0 && `${toCome} to come`,
        amount > 0 && done + toCome > 1 && `${priceWords(item)} each`,
      )}
      value={
        amount > 0 ? (
          <Text variant="label">{yen(amount)}</Text>
        ) : (
          <Text variant="strong" tone="accent">
            Set price
          </Text>
        )
      }
      onPress={() =>
        present(close => <PriceDialog item={item} onClose={close} />)
      }
    />
  );

  return (
    <StackScreen title={name}>
      <CardList
        parts={[
          block(
            'meaning',
            lines.length > 0 ? (
              <Intro text={`${meaning} Tap a line to change its price.`} />
            ) : (
              <EmptyState
                icon={Wallet}
                title="Nothing here for this period"
                text={meaning}
              />
            ),
          ),
          section({
            key: 'lines',
            title: spanWords(period, today),
            aside: total > 0 ? `Total ${yen(total)}` : undefined,
            rows: lines,
            draw,
          }),
        ]}
      />
    </StackScreen>
  );
}
