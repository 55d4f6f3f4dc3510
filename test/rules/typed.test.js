import {createTelLink} from '../../src/lib/messages/links';
import {priceFormSchema, typedInterval} from '../../src/models/careItem';
import {shopFormSchema} from '../../src/models/shop';

const {name, phone, bookingUrl} = shopFormSchema.shape;
const price = priceFormSchema.shape.priceYen;

test.each([
  '5500',
  '5,500',
  '¥5500',
  '￥ 5，500',
  '5500円',
  '５５００',
  ' 5 500 yen ',
])('the price %s is 5500', typed => {
  expect(price.parse(typed)).toBe(5500);
});

test.each([
  '55.5',
  '5.500',
  '55,5',
  '-1',
  '1e3',
  '0x10',
  '¥',
  '30 days',
  '10000000',
])('the price %s gets a message', typed => {
  expect(price.safeParse(typed).error.issues[0].message).toBe(
    'Enter a whole number from 0 to 9,999,999',
  );
});

test.each(['０３ー１２３４−５６７８', '\u202a03-1234-5678\u202c '])(
  'the phone %s is read',
  typed => {
    expect(phone.parse(typed)).toBe('03-1234-5678');
  },
);

test.each(['30', '30 days', '３０日'])('the interval %s is 30', text => {
  expect(typedInterval.parse(text)).toBe(30);
});

test('the trunk prefix of an international number is not dialled', () => {
  expect(createTelLink('+81 (0)3-0000-0000')).toBe('tel:+81300000000');
});

test.each(['12', '(-) +', 'call me', '1'.repeat(21)])(
  'the phone %s is refused',
  typed => {
    expect(phone.safeParse(typed).success).toBe(false);
  },
);

// eslint-disable-next-line no-script-url
test.each(['example.com', 'javascript:x', 'https://', 'https://a b'])(
  'the link %s is refused',
  typed => {
    expect(bookingUrl.safeParse(typed).success).toBe(false);
  },
);

test('limits count code points', () => {
  expect(name.safeParse('💅'.repeat(60)).success).toBe(true);
  expect(name.safeParse('💅'.repeat(61)).success).toBe(false);
});
