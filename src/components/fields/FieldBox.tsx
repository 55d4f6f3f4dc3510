import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';
import {useChangeAnnouncement} from '../useChangeAnnouncement';

interface Props {
  error?: string;
  hint?: string;
  focused?: boolean;
  children: ReactNode;
}

/** The outline that every field shares, with its error or hint beneath. */
export function FieldBox({error, hint, focused, children}: Props) {
  useChangeAnnouncement(error);
  const outline = focused ? 'border-accent' : 'border-line';
  return (
    <View className="gap-1">
      <View
        className={`flex-row items-center overflow-hidden rounded-control border ${
          error ? 'border-danger' : outline
        }`}>
        {children}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="danger" className="px-1">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" tone="muted" className="px-1">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
