import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../Button';
import {Columns} from '../Columns';
import {Text} from '../Text';
import {useBottomInset} from '../useBottomInset';
import {Scrim} from './Scrim';
import {useBackKey} from './useBackKey';

export interface DialogProps {
  title: string;
  message?: string;
  /** The words on the button that goes ahead. */
  accept: string;
  /** Null leaves only the one button. */
  cancel?: string | null;
  destructive?: boolean;
  disabled?: boolean;
  children?: ReactNode;
  onAccept(): void;
  onDismiss(): void;
}

export function Dialog({
  title,
  message,
  accept,
  cancel = 'Cancel',
  destructive,
  disabled,
  children,
  onAccept,
  onDismiss,
}: DialogProps) {
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  useBackKey(onDismiss);
  return (
    <>
      <Scrim onPress={onDismiss} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        className="flex-1 items-center justify-center px-3"
        style={{paddingTop: top}}>
        <View
          // A flattened view would not receive the VoiceOver escape gesture.
          collapsable={false}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={() => onDismiss()}
          style={{marginBottom: 12 + bottomInset}}
          className="mt-3 w-full max-w-[356px] shrink gap-4 rounded-card bg-card p-4">
          <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
            <View className="gap-2.5">
              <Text role="heading" variant="title" className="mt-1 text-center">
                {title}
              </Text>
              {message && (
                <Text variant="small" tone="muted" className="text-center">
                  {message}
                </Text>
              )}
              {children}
            </View>
          </ScrollView>
          <Columns>
            {cancel && (
              <Button label={cancel} look="quiet" onPress={onDismiss} />
            )}
            <Button
              label={accept}
              look={destructive ? 'danger' : 'filled'}
              disabled={disabled}
              onPress={onAccept}
            />
          </Columns>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}
