import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useData} from '../../../hooks/useStore';
import type {Backup} from '../../../lib/backup/format';
import {sumOf} from '../../../lib/lists';
import {capitalise} from '../../../lib/words';
import {COLLECTION_NAMES} from '../../../models/collections';
import {formatNumber} from '../../../models/fields';

const COUNTED = [
  'careItems',
  'completionLogs',
  'shops',
  'avoidNotes',
  'messageDrafts',
  'events',
] as const;

function Cells({
  cells: [name, ...counts],
  tone,
}: {
  cells: string[];
  tone?: 'muted';
}) {
  return (
    <>
      <Text variant="small" className="flex-[1.3]">
        {name}
      </Text>
      {counts.map((count, i) => (
        <Text key={i} variant="small" tone={tone} className="flex-1 text-right">
          {count}
        </Text>
      ))}
    </>
  );
}

/** What an import would take away, beside what it would bring. */
export function ImportCounts({backup}: {backup: Backup}) {
  const data = useData(state => state);
  return (
    <View className="gap-1 rounded-control bg-page p-3">
      <View aria-hidden className="flex-row">
        <Cells tone="muted" cells={['', 'This phone', 'The file']} />
      </View>
      {COUNTED.map(collection => {
        const name = capitalise(COLLECTION_NAMES[collection]);
        const count =
          collection === 'completionLogs'
            ? sumOf([...data.history.values()], logs => logs.length)
            : data[collection].length;
        const here = data.unreadable.includes(collection)
          ? 'unknown'
          : formatNumber(count);
        const there = formatNumber(backup[collection].length);
        return (
          <View
            key={collection}
            accessible
            role="group"
            aria-label={`${name}: ${here} on this phone, ${there} in the file`}
            className="flex-row">
            <Cells cells={[name, here, there]} />
          </View>
        );
      })}
    </View>
  );
}
