import {TextInput, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {TextButton} from '../../../components/TextButton';
import {LIMITS, formatNumber} from '../../../models/fields';
import {useTokens} from '../../../themes/ThemeProvider';

interface Props {
  text: string;
  characterCount: number;
  isTooLong: boolean;
  onChange(text: string): void;
  onRebuild(): void;
}

export function MessageBox({
  text,
  characterCount,
  isTooLong,
  onChange,
  onRebuild,
}: Props) {
  const {scheme} = useTokens();
  const limit = formatNumber(LIMITS.draft);

  return (
    <Card className="pb-1">
      <View>
        {/* An unseen copy of the text makes the box as tall as the message. */}
        <View aria-hidden className="min-h-32 px-4 pt-3.5 opacity-0">
          <Text>{`${text}\n `}</Text>
        </View>
        <TextInput
          aria-label="Message"
          multiline
          scrollEnabled={false}
          value={text}
          onChangeText={onChange}
          keyboardAppearance={scheme}
          textAlignVertical="top"
          className="absolute inset-0 px-4 pb-0 pt-3.5 font-regular text-[16px] leading-[22px] text-ink"
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between pl-2 pr-4">
        <TextButton label="Rebuild from template" onPress={onRebuild} />
        <Text
          variant="caption"
          tone={isTooLong ? 'danger' : 'muted'}>{`${formatNumber(
          characterCount,
        )} / ${limit}`}</Text>
      </View>
    </Card>
  );
}
