import {createContext, use, type ReactNode, type Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTokens} from '../themes/ThemeProvider';
import {Gradient} from './Gradient';
import {useBottomInset} from './useBottomInset';

const Clearance = createContext(0);

/** What every scrolling part of a screen shares. */
export function useScrollProps() {
  return {
    contentContainerStyle: {flexGrow: 1, paddingBottom: use(Clearance)},
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    // Lets a hardware keyboard scroll content that has no focusable child.
    focusable: true,
  } as const;
}

export function Scroll({
  ref,
  centred,
  children,
}: {
  ref?: Ref<ScrollView>;
  centred?: boolean;
  children: ReactNode;
}) {
  return (
    <ScrollView ref={ref} {...useScrollProps()}>
      <View
        className={`grow gap-2.5 pb-2.5 ${centred ? 'justify-center' : ''}`}>
        {children}
      </View>
    </ScrollView>
  );
}

interface Props {
  gradient?: boolean;
  header?: ReactNode;
  /** Buttons that stay in view, above the keyboard too. */
  footer?: ReactNode;
  /** The height of whatever floats over the bottom of the screen. */
  clearance?: number;
  /** A Scroll or a CardList. */
  children: ReactNode;
}

/** Owns the ground, the insets and the keyboard for every screen. */
export function Screen({gradient, header, footer, clearance, children}: Props) {
  const {top, left, right} = useSafeAreaInsets();
  const tokens = useTokens();
  const bottomInset = useBottomInset();

  return (
    <View className="flex-1 bg-page">
      {gradient && <Gradient colors={tokens.gradient} />}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className="w-full max-w-[680px] flex-1 gap-2.5 self-center"
          style={{
            paddingTop: top + 10,
            paddingLeft: left + 12,
            paddingRight: right + 12,
          }}>
          {header}
          <View className="flex-1 overflow-hidden rounded-t-card">
            <Clearance value={footer ? 0 : clearance ?? bottomInset}>
              {children}
            </Clearance>
          </View>
        </View>
        {footer && (
          <View
            className={gradient ? '' : 'border-t border-line bg-card'}
            style={{paddingBottom: bottomInset}}>
            <View className="w-full max-w-[680px] flex-row flex-wrap gap-2 self-center p-3">
              {footer}
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
