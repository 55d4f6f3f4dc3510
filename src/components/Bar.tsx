import {View} from 'react-native';

interface Props {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function Bar({progress, label}: Props) {
  const percent = Math.round(100 * progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-page">
      <View
        className="h-full rounded-full bg-accent"
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
