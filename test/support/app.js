import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {App} from '../../src/App';
import {pretendPhone} from './store';

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function mount(services) {
  render(<App services={services} />);
  await wait();
}

/** Opens the whole app on the given records, as a user past the first launch. */
export async function launch(setup) {
  const pretend = await pretendPhone(setup);
  await mount(pretend.services);
  return {
    ...pretend,
    async relaunch() {
      screen.unmount();
      await mount(pretend.services);
    },
  };
}

export const control = (name, role = 'button') =>
  screen.getByRole(role, {name});
export const row = title => within(control(new RegExp(`^${title}`)));
export const shows = text => screen.queryAllByText(text).length > 0;

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function flip(name) {
  const toggle = control(name, 'switch');
  fireEvent(toggle, 'valueChange', !toggle.props.value);
  await wait();
}

/** The screen reader's way to a row's menu. The browser tests hold the row down. */
export async function openMenu(title) {
  fireEvent(control(new RegExp(`^${title}`)), 'accessibilityAction', {
    nativeEvent: {actionName: 'longpress'},
  });
  await wait();
}

/** Answers the open date picker. */
export async function pickDay(day) {
  const month = dayjs(`1 ${screen.getByText(/^\w+ \d{4}$/).props.children}`);
  const turns = dayjs(day).startOf('month').diff(month, 'month');
  for (let i = 0; i < Math.abs(turns); i++) {
    await tap(turns < 0 ? 'Previous month' : 'Next month');
  }
  await tap(new RegExp(`^${dayjs(day).format('D MMMM YYYY')}`));
  await tap('Done');
}

export async function setDay(label, day) {
  await tap(new RegExp(`^${label},`));
  await pickDay(day);
}
