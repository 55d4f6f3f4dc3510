import {screen} from '@testing-library/react-native';
import {aNote, aShop, anItem} from '../../dev/sample/builders';
import {launch, tap, type} from './app';

export const shop = aShop('Salon Aoba', {
  phone: '03-0000-0000',
  note: 'Rude receptionist',
});
const atShop = {
  kind: 'shop',
  shopId: shop.id,
  priceYen: 5500,
  notes: 'Thinning on top',
};
export const haircut = anItem('Haircut', {
  ...atShop,
  content: 'just a trim',
  nextDate: '2027-01-02',
});
export const colour = anItem('Colour', {...atShop, nextDate: '2027-01-09'});
export const dye = aNote('Diamine dye', {reason: 'Itchy scalp'});

export const getMessage = () => screen.getByLabelText('Message').props.value;
export const editMessage = (from, to) =>
  type('Message', getMessage().replace(from, to));

export async function openComposer(avoidNotes, title = /^Haircut/) {
  const app = await launch({
    shops: [shop],
    careItems: [colour, haircut],
    avoidNotes,
  });
  await tap(title);
  await tap('Message');
  return app;
}
