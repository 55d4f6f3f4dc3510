import {Pressable} from 'react-native';

/** Dims what lies under an overlay. A tap on it closes the overlay. */
export function Scrim({onPress}: {onPress(): void}) {
  return (
    <Pressable
      role="button"
      aria-label="Close"
      className="absolute inset-0 bg-scrim"
      onPress={() => onPress()}
    />
  );
}
