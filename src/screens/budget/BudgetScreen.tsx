import {useMemo, useState} from 'react';
import {Button} from '../../components/Button';
import {CardList, block, section} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {useOverlays} from '../../components/overlays/useOverlays';
import {Stepper} from '../../components/Stepper';
import {Calendar, Pencil} from '../../constants/icons';
import {useCare, useParts} from '../../hooks/useStore';
import {
  budgetLines,
  customPeriodOf,
  gatherItems,
  monthOf,
  type Period,
} from '../../lib/budget';
import {routineWords} from '../../lib/care/describe';
import {addMonths, formatDay} from '../../lib/dates';
import {shortDay, spanWords, yen} from '../../lib/words';
import type {AreaKey, CareItem} from '../../models/careItem';
import {TabScreen} from '../../navigation/components/TabScreen';
import {ItemLink} from '../care/components/ItemLink';
import {priceValue} from '../care/components/ItemRow';
import {BudgetCard} from './components/BudgetCard';
import {BudgetDialog} from './components/BudgetDialog';
import {FilterCard} from './components/FilterCard';

export function BudgetScreen() {
  const {budget, today} = useParts('budget', 'today');
  const care = useCare();
  const {present} = useOverlays();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const [areas, setAreas] = useState<readonly AreaKey[]>([]);
  // Null follows the budget's period.
  const [ownPeriod, setOwnPeriod] = useState<Period | null>(null);

  const isCustom = !!customPeriodOf(budget);
  const period = useMemo(
    () => customPeriodOf(budget) ?? monthOf(addMonths(today, monthsAhead)),
    [budget, today, monthsAhead],
  );
  const lines = useMemo(
    () => budgetLines(care, period, today),
    [care, period, today],
  );
  const filtered = ownPeriod ?? period;
  const {dated, undated} = useMemo(
    () => gatherItems(care, areas, filtered, today),
    [care, areas, filtered, today],
  );

  const editBudget = () =>
    present(close => <BudgetDialog period={period} onClose={close} />);
  function turnMonth(step: number) {
    setMonthsAhead(monthsAhead + step);
    setOwnPeriod(null);
  }
  const draw = (item: CareItem) => (
    <ItemLink
      item={item}
      detail={
        item.nextDate ? shortDay(item.nextDate, today) : routineWords(item)
      }
      value={priceValue(item)}
    />
  );

  return (
    <TabScreen
      title="Budget"
      subtitle={isCustom ? spanWords(period, today) : 'Month by month'}
      action={
        budget && (
          <Button
            small
            look="card"
            label={yen(budget.amountYen)}
            about="edit budget"
            icon={Pencil}
            onPress={editBudget}
          />
        )
      }>
      <CardList
        parts={[
          block(
            'figures',
            <BudgetCard
              amount={budget?.amountYen}
              lines={lines}
              period={period}
              onSetAmount={editBudget}>
              {!isCustom && (
                <Stepper
                  unit="month"
                  label={formatDay(period.start, 'MMMM YYYY')}
                  onStep={turnMonth}
                />
              )}
            </BudgetCard>,
          ),
          block(
            'filter',
            <FilterCard
              areas={areas}
              period={filtered}
              onAreas={setAreas}
              onPeriod={setOwnPeriod}
            />,
          ),
          block(
            'none',
            dated.length === 0 && (
              <EmptyState
                icon={Calendar}
                title="Nothing dated in this period"
                text="Try other areas or other dates."
              />
            ),
          ),
          section({
            key: 'dated',
            title: 'Still to do in this period',
            rows: dated,
            draw,
          }),
          section({key: 'undated', title: 'No date', rows: undated, draw}),
        ]}
      />
    </TabScreen>
  );
}
