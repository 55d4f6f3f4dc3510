import {StyleSheet} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';
import {useTokens} from '../themes/ThemeProvider';
import {Icon, type Glyph} from './Icon';
import {Spinner} from './Spinner';

export const BUTTON_LOOKS = {
  filled: {ground: 'accent', tone: 'onAccent'},
  tonal: {ground: 'tint', tone: 'accent'},
  quiet: {ground: 'page', tone: 'ink'},
  card: {ground: 'card', tone: 'accent'},
  bare: {ground: 'card', tone: 'muted'},
  danger: {ground: 'dangerTint', tone: 'danger'},
} as const;

export type ButtonLook = keyof typeof BUTTON_LOOKS;

interface Props {
  label: string;
  /** Completes the name for a screen reader: "Done, Haircut". */
  about?: string;
  icon?: Glyph;
  look?: ButtonLook;
  /** Sized to sit in a row or a header. Otherwise it shares the width. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Button({
  label,
  about,
  icon,
  look = 'filled',
  small,
  busy,
  disabled = busy,
  onPress,
}: Props) {
  const {colors} = useTokens();
  const {ground, tone} = BUTTON_LOOKS[look];
  const drawIcon = () =>
    icon && !busy ? (
      <Icon glyph={icon} tone={disabled ? 'track' : tone} size={18} />
    ) : (
      <Spinner />
    );
  const hasIcon = icon || busy;

  return (
    <PaperButton
      mode="contained"
      accessibilityLabel={about ? `${label}, ${about}` : label}
      buttonColor={colors[ground]}
      textColor={colors[tone]}
      icon={hasIcon ? drawIcon : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      // Paper keeps a label to one line, which must fit the narrowest phone.
      maxFontSizeMultiplier={Math.max(1, Math.min(2, 28 / label.length))}
      style={small ? styles.small : styles.wide}
      contentStyle={small ? styles.smallContent : styles.wideContent}
      labelStyle={[styles.label, hasIcon && styles.labelAfterIcon]}>
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  small: {borderRadius: 14},
  wide: {borderRadius: 14, flexGrow: 1},
  smallContent: {minHeight: 44},
  wideContent: {minHeight: 50},
  label: {fontSize: 15, lineHeight: 20, marginHorizontal: 14},
  labelAfterIcon: {marginLeft: 22},
});
