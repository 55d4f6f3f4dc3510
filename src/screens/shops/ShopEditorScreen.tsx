import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardList, block, section} from '../../components/CardList';
import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/overlays/toast';
import {useOverlays} from '../../components/overlays/useOverlays';
import {useOneAtATime} from '../../components/useOneAtATime';
import {MessageSquareText, Trash2} from '../../constants/icons';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useActions, useCare, useData, useToday} from '../../hooks/useStore';
import {findById} from '../../lib/data';
import {itemsAt} from '../../lib/messages/choices';
import {draftsFor} from '../../lib/messages/records';
import type {Shop} from '../../models/shop';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {drawPricedRow} from '../care/components/ItemRow';
import {DraftRow} from '../composer/components/DraftRow';
import {ContactButtons} from './components/ContactButtons';
import {ShopFields, useShopForm} from './components/ShopFields';

export function ShopEditorScreen({
  route,
  navigation,
}: ScreenProps<'ShopEditor'>) {
  const {shopId} = route.params;
  const shop = useData(state => findById(state.shops, shopId));
  const drafts = useData(state => state.messageDrafts);
  const care = useCare();
  const today = useToday();
  const {saveShop, deleteShop} = useActions();
  const {confirm} = useOverlays();
  const form = useShopForm(shop);
  const leave = useLeaveGuard(form.formState.isDirty);
  const alone = useOneAtATime();

  const save = form.handleSubmit(async details => {
    if ((await saveShop(details, shopId)).ok) {
      showToast({text: `${details.name} saved`});
      leave();
    }
  });

  async function remove({id, name}: Shop) {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: 'Its care items and saved drafts are kept, with no shop.',
      accept: 'Delete',
      destructive: true,
    });
    if (agreed && (await deleteShop(id)).ok) {
      leave();
    }
  }

  return (
    <StackScreen
      title={shop?.name ?? 'New shop'}
      action={
        shop && (
          <IconButton
            label="Delete shop"
            icon={Trash2}
            onPress={() => remove(shop)}
          />
        )
      }
      footer={
        <>
          {shop && (
            <Button
              look="tonal"
              label="Message"
              icon={MessageSquareText}
              onPress={() => navigation.navigate('Composer', {shopId})}
            />
          )}
          <Button label="Save" onPress={() => alone(save)} />
        </>
      }>
      <CardList
        parts={[
          block(
            'form',
            <Card>
              <ShopFields form={form} />
              <ContactButtons form={form} />
            </Card>,
          ),
          section({
            key: 'items',
            title: 'Care items',
            rows: shopId ? itemsAt(care, shopId, today) : [],
            draw: drawPricedRow,
          }),
          section({
            key: 'drafts',
            title: 'Saved drafts',
            rows: shopId ? draftsFor(drafts, shopId) : [],
            draw: draft => (
              <DraftRow
                draft={draft}
                onResume={() =>
                  navigation.navigate('Composer', {shopId, draftId: draft.id})
                }
              />
            ),
          }),
        ]}
      />
    </StackScreen>
  );
}
