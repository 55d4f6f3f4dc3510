import {memo} from 'react';
import {IconButton} from '../../../components/IconButton';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Row} from '../../../components/Row';
import {Trash2} from '../../../constants/icons';
import {daysBetween, formatDay} from '../../../lib/dates';
import {countOf} from '../../../lib/words';
import type {CompletionLog} from '../../../models/completionLog';
import {useCareFlows} from '../useCareFlows';

interface Props {
  log: CompletionLog;
  before?: CompletionLog;
  isLatest: boolean;
}

export const LogRow = memo(({log, before, isLatest}: Props) => {
  const {confirm} = useOverlays();
  const {undo} = useCareFlows();
  const date = formatDay(log.doneOn, 'ddd D MMM YYYY');

  async function remove() {
    // Deleting the latest log is Undo, which asks its own question.
    const agreed =
      isLatest ||
      (await confirm({
        title: `Delete ${date}?`,
        message: 'It leaves the history. The next date stays as it is.',
        accept: 'Delete',
        destructive: true,
      }));
    if (agreed) {
      await undo(log);
    }
  }

  return (
    <Row
      strong
      title={date}
      detail={
        before
          ? `${countOf(
              daysBetween(before.doneOn, log.doneOn),
              'day',
            )} after the one before`
          : 'The first on record'
      }
      control={
        <IconButton
          label={`Delete, ${date}`}
          icon={Trash2}
          look="bare"
          onPress={remove}
        />
      }
    />
  );
});
