import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Scrim} from './Scrim';
import {useBackKey} from './useBackKey';

const SLIDE = {duration: 220};

function Background({style}: BottomSheetBackgroundProps) {
  return <View className="rounded-t-[26px] bg-card" style={style} />;
}

function Handle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-line" />;
}

interface Props {
  label: string;
  children: ReactNode;
  onDismiss(): void;
}

/** A bottom sheet as tall as its content, which scrolls when it must. */
export function Sheet({label, children, onDismiss}: Props) {
  const {top, bottom} = useSafeAreaInsets();
  useBackKey(onDismiss);
  return (
    <>
      <Scrim onPress={onDismiss} />
      <BottomSheet
        enablePanDownToClose
        topInset={top + 48}
        animationConfigs={SLIDE}
        backgroundComponent={Background}
        handleComponent={Handle}
        // By default a screen reader would meet the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={() => onDismiss()}>
        <BottomSheetScrollView>
          <View
            collapsable={false}
            role="dialog"
            aria-label={label}
            onAccessibilityEscape={() => onDismiss()}
            className="px-1.5"
            style={{paddingBottom: bottom + 16}}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}
