import {SelectField} from '../../../components/fields/SelectField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import type {Close} from '../../../components/overlays/OverlayHost';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Plus, Store} from '../../../constants/icons';
import {useActions, useData} from '../../../hooks/useStore';
import {findById} from '../../../lib/data';
import {byName} from '../../../lib/lists';
import type {ShopDetails} from '../../../models/shop';
import {ShopFields, useShopForm} from './ShopFields';

const NEW_SHOP = 'new';

function NewShopDialog({onClose}: {onClose: Close<string>}) {
  const form = useShopForm();
  const {saveShop} = useActions();

  async function save(details: ShopDetails) {
    const outcome = await saveShop(details);
    if (outcome.ok) {
      onClose(outcome.result.id);
    }
  }

  return (
    <FormDialog
      title="New shop"
      form={form}
      onSubmit={save}
      onDismiss={onClose}>
      <ShopFields form={form} />
    </FormDialog>
  );
}

interface Props {
  value: string | null;
  onChange(shopId: string | null): void;
}

/** Picks a shop, or creates one without leaving the form. */
export function ShopField({value, onChange}: Props) {
  const shops = useData(state => state.shops);
  const {choose, present} = useOverlays();

  async function pick() {
    let shopId = await choose({
      title: 'Shop',
      selected: value,
      options: [
        ...byName(shops).map(shop => ({
          value: shop.id,
          label: shop.name,
          icon: Store,
        })),
        {value: NEW_SHOP, label: 'New shop', icon: Plus},
      ],
    });
    if (shopId === NEW_SHOP) {
      shopId = await present<string>(close => (
        <NewShopDialog onClose={close} />
      ));
    }
    onChange(shopId ?? value);
  }

  return (
    <SelectField
      label="Shop"
      value={findById(shops, value)?.name}
      onPress={pick}
      onClear={() => onChange(null)}
    />
  );
}
