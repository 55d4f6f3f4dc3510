import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {Segmented} from '../../../components/Segmented';
import {useActions, useParts} from '../../../hooks/useStore';
import {monthOf, type Period} from '../../../lib/budget';
import {budgetFormSchema, type BudgetForm} from '../../../models/budget';
import {PeriodFields} from './PeriodFields';

const MODES = {month: 'Month', custom: 'Custom'};

export function BudgetDialog({
  period: shown,
  onClose,
}: {
  period: Period;
  onClose(): void;
}) {
  const {budget, today} = useParts('budget', 'today');
  const {setBudget} = useActions();
  const form = useForm({
    resolver: zodResolver(budgetFormSchema),
    defaultValues: {
      amountYen: String(budget?.amountYen ?? ''),
      mode: budget ? budget.mode ?? 'custom' : 'month',
      period: shown,
    },
  });
  const {control} = form;
  const modeField = useController({control, name: 'mode'}).field;
  const periodField = useController({control, name: 'period'}).field;

  async function save({amountYen, mode, period}: BudgetForm) {
    const {start, end} = mode === 'month' ? monthOf(today) : period;
    if (
      (await setBudget({amountYen, mode, periodStart: start, periodEnd: end}))
        .ok
    ) {
      onClose();
    }
  }

  return (
    <FormDialog
      title="Your budget"
      form={form}
      onSubmit={save}
      onDismiss={onClose}>
      <TextField
        control={control}
        name="amountYen"
        label="Amount (¥)"
        inputMode="numeric"
        autoFocus
      />
      <Segmented
        label="Period"
        options={MODES}
        value={modeField.value}
        onChange={modeField.onChange}
      />
      {modeField.value === 'custom' && (
        <PeriodFields
          period={periodField.value}
          onChange={periodField.onChange}
        />
      )}
    </FormDialog>
  );
}
