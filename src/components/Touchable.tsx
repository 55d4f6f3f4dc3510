import {cssInterop} from 'nativewind';
import type {ComponentProps, ReactNode} from 'react';
import {TouchableRipple} from 'react-native-paper';

const Ripple = cssInterop(TouchableRipple, {className: 'style'});

export interface TouchableProps
  extends Omit<ComponentProps<typeof TouchableRipple>, 'children'> {
  children: ReactNode;
}

/** Whatever can be tapped, with Paper's pressed state. A button by default. */
export function Touchable({children, className = '', ...rest}: TouchableProps) {
  return (
    <Ripple
      role="button"
      // On Android only a borderless ripple is clipped to rounded corners.
      borderless
      className={`overflow-hidden ${className}`}
      {...rest}>
      <>{children}</>
    </Ripple>
  );
}
