import {useState} from 'react';
import {RowGroup} from '../../../components/Card';
import {showToast} from '../../../components/overlays/toast';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Row} from '../../../components/Row';
import {Download, Upload} from '../../../constants/icons';
import {useActions, useData, useToday} from '../../../hooks/useStore';
import {dayOf} from '../../../lib/dates';
import {capitalise, relativeDay, shortDay} from '../../../lib/words';
import {ImportCounts} from './ImportCounts';

export function BackupRows() {
  const lastExportedAt = useData(state => state.settings.lastExportedAt);
  const today = useToday();
  const actions = useActions();
  const {confirm, tell} = useOverlays();
  const [busyWith, setBusyWith] = useState<string>();

  async function exportBackup() {
    const outcome = await actions.exportBackup();
    if (outcome.ok && outcome.result) {
      showToast({
        text: `Exported ${outcome.result}`,
        detail: 'Anyone who has the file can read it.',
      });
    }
  }

  async function importBackup() {
    const opened = await actions.openBackup();
    if (!opened.ok) {
      return tell("This file can't be read", opened.message);
    }
    const backup = opened.result;
    const agreed =
      backup &&
      (await confirm({
        title: 'Replace all data?',
        message: `Everything on this phone gives way to the backup from ${shortDay(
          dayOf(backup.exportedAt),
          today,
        )}.`,
        children: <ImportCounts backup={backup} />,
        accept: 'Replace',
        destructive: true,
      }));
    if (agreed && (await actions.importBackup(backup)).ok) {
      showToast({text: 'Backup imported'});
    }
  }

  const task = (title: string, work: () => Promise<unknown>) => ({
    title,
    busy: busyWith === title,
    disabled: !!busyWith,
    chevron: true,
    async onPress() {
      setBusyWith(title);
      await work();
      setBusyWith(undefined);
    },
  });

  return (
    <RowGroup>
      <Row
        icon={Upload}
        detail="Readable by anyone who has the file"
        value={
          lastExportedAt
            ? capitalise(relativeDay(dayOf(lastExportedAt), today))
            : 'Never'
        }
        {...task('Export', exportBackup)}
      />
      <Row icon={Download} {...task('Import', importBackup)} />
    </RowGroup>
  );
}
