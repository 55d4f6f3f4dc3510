import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {TextField} from '../../components/fields/TextField';
import {showToast} from '../../components/overlays/toast';
import {useOverlays} from '../../components/overlays/useOverlays';
import {Scroll} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {CalendarCheck, Trash2} from '../../constants/icons';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useOneAtATime} from '../../components/useOneAtATime';
import {useActions, useData, useToday} from '../../hooks/useStore';
import {nextWords} from '../../lib/care/describe';
import {findById} from '../../lib/data';
import type {CareItem} from '../../models/careItem';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {DeleteItemDialog, type Removal} from './components/DeleteItemDialog';
import {CostFields} from './components/CostFields';
import {WhatFields} from './components/WhatFields';
import {WhenFields} from './components/WhenFields';
import {useItemForm} from './useItemForm';

export function ItemEditorScreen({
  route,
  navigation,
}: ScreenProps<'ItemEditor'>) {
  const {itemId, areaId} = route.params;
  const item = useData(state => findById(state.careItems, itemId));
  const today = useToday();
  const actions = useActions();
  const {present} = useOverlays();
  const {form, unsaved} = useItemForm(item, areaId);
  const leave = useLeaveGuard(unsaved);
  const alone = useOneAtATime();

  const save = form.handleSubmit(async ({lastDone, ...details}) => {
    const outcome = await (itemId
      ? actions.editItem(itemId, details)
      : actions.addItem(details, details.repeat === 'once' ? null : lastDone));
    if (outcome.ok) {
      showToast({
        text: `${details.title} saved`,
        detail: nextWords(outcome.result, today),
      });
      leave();
    }
  });

  async function remove(doomed: CareItem) {
    const removal = await present<Removal>(close => (
      <DeleteItemDialog item={doomed} onClose={close} />
    ));
    const act =
      removal === 'deleted' ? actions.deleteItem : actions.archiveItem;
    if (removal && (await act(doomed.id)).ok) {
      showToast({text: `${doomed.title} ${removal}`});
      // The item's own screen lies under this one, and goes too.
      leave(() => navigation.pop(2));
    }
  }

  return (
    <StackScreen
      title={itemId ? 'Edit care item' : 'New care item'}
      footer={<Button label="Save" onPress={() => alone(save)} />}>
      <Scroll>
        <WhatFields form={form} />
        <SectionTitle title="When" />
        <WhenFields form={form} isNew={!itemId} archived={!!item?.archived} />
        <SectionTitle title="Cost and notes" />
        <Card>
          <CostFields form={form} />
          <TextField
            control={form.control}
            name="notes"
            label="Notes"
            hint="Only for you. Notes never go into a message."
            multiline
          />
        </Card>
        {item && (
          <Columns>
            <Button
              look="card"
              label="History"
              icon={CalendarCheck}
              onPress={() => navigation.navigate('History', {itemId: item.id})}
            />
            <Button
              look="danger"
              label="Delete"
              icon={Trash2}
              onPress={() => remove(item)}
            />
          </Columns>
        )}
      </Scroll>
    </StackScreen>
  );
}
