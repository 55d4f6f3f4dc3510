import {View} from 'react-native';
import {ChevronLeft, ChevronRight} from '../constants/icons';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {useChangeAnnouncement} from './useChangeAnnouncement';

interface Props {
  /** Names the arrows: "Previous week" and "Next week". */
  unit: string;
  label?: string;
  onStep(step: -1 | 1): void;
}

export function Stepper({unit, label, onStep}: Props) {
  useChangeAnnouncement(label);
  return (
    <View className="flex-row items-center">
      <IconButton
        label={`Previous ${unit}`}
        icon={ChevronLeft}
        look="bare"
        onPress={() => onStep(-1)}
      />
      {label && (
        <Text variant="label" className="flex-1 text-center">
          {label}
        </Text>
      )}
      <IconButton
        label={`Next ${unit}`}
        icon={ChevronRight}
        look="bare"
        onPress={() => onStep(1)}
      />
    </View>
  );
}
