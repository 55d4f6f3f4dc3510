import {useState, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {
  TextInput,
  View,
  useWindowDimensions,
  type TextInputProps,
} from 'react-native';
import {useTokens} from '../../themes/ThemeProvider';
import {Text} from '../Text';
import {FieldBox} from './FieldBox';

export interface TextFieldProps<T extends FieldValues, Output>
  extends TextInputProps {
  control: Control<T, unknown, Output>;
  name: FieldPathByValue<T, string>;
  label: string;
  hint?: string;
  /** A button inside the field. */
  trailing?: ReactNode;
}

/** A form's text input. An error moves the focus here, which scrolls to it. */
export function TextField<T extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  trailing,
  ...input
}: TextFieldProps<T, Output>) {
  const {field, fieldState} = useController({control, name});
  const {colors, scheme} = useTokens();
  const {fontScale} = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  const error = fieldState.error?.message;

  return (
    <FieldBox error={error} hint={hint} focused={focused}>
      <View className="flex-1">
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute left-3.5 right-0 top-2">
          <Text variant="fine" tone="muted" numberOfLines={1}>
            {label}
          </Text>
        </View>
        {/* The input reaches under the label, so the whole box takes a tap. */}
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          autoComplete="off"
          // On iOS the parent scrolls a multiline input into view only if the input cannot scroll.
          scrollEnabled={!input.multiline}
          textAlignVertical="top"
          className={`px-3.5 pb-2.5 font-regular text-[16px] text-ink ${
            input.multiline ? 'min-h-24' : 'min-h-[54px]'
          }`}
          style={{paddingTop: 9 + 16 * fontScale}}
          {...input}
        />
      </View>
      {trailing && <View className="pr-1.5">{trailing}</View>}
    </FieldBox>
  );
}
