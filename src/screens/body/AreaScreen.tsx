import {useMemo, useState} from 'react';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {CardList, block, section} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Row';
import {AREAS} from '../../constants/areas';
import {Archive, Sparkles} from '../../constants/icons';
import {useCare, useToday} from '../../hooks/useStore';
import {groupByDate} from '../../lib/care/standing';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {AddItemButton} from '../care/components/AddItemButton';
import {drawPricedRow} from '../care/components/ItemRow';

export function AreaScreen({route, navigation}: ScreenProps<'Area'>) {
  const {areaId} = route.params;
  const {name, icon} = AREAS[areaId];
  const {careItems, history} = useCare();
  const today = useToday();
  const [archiveOpen, setArchiveOpen] = useState(false);
  const {dated, undated, archived} = useMemo(
    () =>
      groupByDate(
        {careItems: careItems.filter(item => item.areaId === areaId), history},
        today,
      ),
    [careItems, history, areaId, today],
  );
  const isEmpty = dated.length + undated.length === 0;
  const openStarters = () => navigation.navigate('Starters', {areaId});

  return (
    <StackScreen title={name} action={<AddItemButton areaId={areaId} />}>
      <CardList
        parts={[
          block(
            'empty',
            isEmpty && (
              <EmptyState
                icon={icon}
                title="Nothing here yet"
                text="Add your own with +, or begin with a few common ones.">
                <Button
                  look="tonal"
                  label="Browse starter items"
                  onPress={openStarters}
                />
              </EmptyState>
            ),
          ),
          section({key: 'dated', rows: dated, draw: drawPricedRow}),
          section({
            key: 'undated',
            title: 'No date',
            rows: undated,
            draw: drawPricedRow,
          }),
          block(
            'more',
            <RowGroup>
              {!isEmpty && (
                <Row
                  icon={Sparkles}
                  title="Starter items"
                  chevron
                  onPress={openStarters}
                />
              )}
              {archived.length > 0 && (
                <Row
                  icon={Archive}
                  title="Archived"
                  value={String(archived.length)}
                  chevron
                  aria-expanded={archiveOpen}
                  onPress={() => setArchiveOpen(!archiveOpen)}
                />
              )}
            </RowGroup>,
          ),
          section({
            key: 'archived',
            rows: archiveOpen ? archived : [],
            draw: drawPricedRow,
          }),
        ]}
      />
    </StackScreen>
  );
}
