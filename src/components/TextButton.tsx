import {Text, type Tone} from './Text';
import {Touchable} from './Touchable';

export interface Action {
  label: string;
  /** Completes the name for a screen reader: "Add, Menthol". */
  about?: string;
  onPress(): void;
}

/** A button with no ground of its own, whose words may wrap. */
export function TextButton({
  label,
  about,
  tone = 'accent',
  onPress,
}: Action & {tone?: Tone}) {
  return (
    <Touchable
      aria-label={about && `${label}, ${about}`}
      className="min-h-11 min-w-11 max-w-full items-center justify-center rounded-control px-2"
      onPress={() => onPress()}>
      <Text variant="strong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}
