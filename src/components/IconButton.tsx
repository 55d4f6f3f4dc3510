import {useTokens} from '../themes/ThemeProvider';
import {BUTTON_LOOKS, type ButtonLook} from './Button';
import {Icon, type Glyph} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  icon: Glyph;
  look?: ButtonLook;
  /** Shaped like the buttons beside it in a footer. */
  square?: boolean;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  look = 'quiet',
  square,
  onPress,
  ...rest
}: Props) {
  const {colors} = useTokens();
  const {ground, tone} = BUTTON_LOOKS[look];
  const shape = square
    ? 'h-[50px] w-[50px] rounded-control'
    : 'h-11 w-11 rounded-full';
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center ${shape}`}
      style={{backgroundColor: colors[ground]}}
      onPress={() => onPress()}
      {...rest}>
      <Icon
        glyph={icon}
        tone={rest.disabled ? 'track' : tone}
        size={look === 'filled' ? 24 : 20}
      />
    </Touchable>
  );
}
