import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {CircleCheck, TriangleAlert} from '../../constants/icons';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {TextButton, type Action} from '../TextButton';
import {useKeyboardHeight} from '../useKeyboardHeight';

export interface Message {
  text: string;
  detail?: string;
  problem?: boolean;
  action?: Action;
}

export function showToast(message: Message) {
  Toast.show({
    props: message,
    visibilityTime: message.action || message.problem ? 7000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(
    `${message.text} ${message.detail ?? ''}`,
  );
}

export const showProblem = (text: string) => showToast({text, problem: true});
export const hideToast = () => Toast.hide();

function drawToast({props, isVisible}: ToastConfigParams<Message>) {
  const {text, detail, problem, action} = props;
  return (
    isVisible && (
      <View pointerEvents="box-none" className="w-full max-w-[480px] px-4">
        <View
          role="status"
          className="min-h-[52px] flex-row items-center gap-2.5 rounded-2xl bg-ink py-1 pl-4 pr-2">
          <Icon
            glyph={problem ? TriangleAlert : CircleCheck}
            tone="card"
            size={20}
          />
          <View className="flex-1 py-1.5">
            <Text variant="strong" tone="card">
              {text}
            </Text>
            {detail && (
              <Text variant="caption" tone="card" numberOfLines={3}>
                {detail}
              </Text>
            )}
          </View>
          {action && (
            <TextButton
              label={action.label}
              tone="card"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </View>
    )
  );
}

const CONFIG = {success: drawToast};

/** Toasts stand just above the tab bar or a screen's footer. */
export function ToastHost() {
  const {bottom} = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // The library's `avoidKeyboard` works only on iOS, and would cover the footer there.
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottom + keyboardHeight + 84}
    />
  );
}
