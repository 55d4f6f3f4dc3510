import {anEvent, anItem} from '../../dev/sample/builders';
import {sampleRecords} from '../../dev/sample/sampleRecords';
import {LIMITS} from '../../src/models/fields';

const padName = name =>
  name.padEnd(LIMITS.name, ' with a name that is padded to the maximum length');

/** Returns the sample records as a backup file, with names and prices at their limits. */
export function createMaximumBackup() {
  const records = sampleRecords('2027-01-07');
  const pastEvent = anEvent('Gala', '2026-10-01');
  records.events.push(pastEvent);
  records.careItems.push(
    anItem('Updo', {eventId: pastEvent.id, archived: true}),
  );
  for (const item of records.careItems) {
    item.title = padName(item.title);
    if (item.priceYen > 0) {
      item.priceYen = LIMITS.price;
    }
  }
  for (const record of [...records.shops, ...records.events]) {
    record.name = padName(record.name);
  }
  records.avoidNotes[1].text =
    'Methylchloroisothiazolinone/Methylisothiazolinone';
  return JSON.stringify({
    schemaVersion: 1,
    exportedAt: '2026-12-26T00:00:00Z',
    ...records,
  });
}
