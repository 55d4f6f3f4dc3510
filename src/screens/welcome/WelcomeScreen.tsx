import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {MARK_SVG} from '../../assets/mark';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Row} from '../../components/Row';
import {Screen, Scroll} from '../../components/Screen';
import {Text} from '../../components/Text';
import {MessageSquareText, Repeat, ShieldCheck} from '../../constants/icons';
import {DISCLAIMER} from '../../constants/notices';
import {useActions} from '../../hooks/useStore';
import {RetryNote} from '../../navigation/components/RetryNote';
import {useTokens} from '../../themes/ThemeProvider';

export function WelcomeScreen({onDone}: {onDone(): void}) {
  const {changeSettings} = useActions();
  const {colors} = useTokens();

  async function accept() {
    await changeSettings({disclaimerAccepted: true});
    onDone();
  }

  return (
    <Screen
      gradient
      header={<RetryNote />}
      footer={<Button label="OK" onPress={accept} />}>
      <Scroll centred>
        <View className="items-center gap-2 pb-5">
          <View aria-hidden className="rounded-[32px] bg-card p-4">
            <SvgXml
              xml={MARK_SVG}
              color={colors.accent}
              width={84}
              height={84}
            />
          </View>
          <Text role="heading" variant="hero">
            Kempt
          </Text>
          <Text className="text-center">
            Your care, head to toe, at your own pace.
          </Text>
        </View>
        <RowGroup>
          <Row
            leading={<IconTile glyph={Repeat} />}
            title="Know what is due"
            detail="Tick it off and the next date sets itself"
          />
          <Row
            leading={<IconTile glyph={MessageSquareText} />}
            title="Tell shops what to avoid"
            detail="Write it once, use it in every message"
          />
          <Row
            leading={<IconTile glyph={ShieldCheck} />}
            title="Stays on your phone"
            detail="No account, no ads, no tracking"
          />
        </RowGroup>
        <Card className="gap-1 p-4">
          <Text role="heading" variant="label">
            Before you start
          </Text>
          <Text variant="small" tone="muted">
            {DISCLAIMER}
          </Text>
        </Card>
      </Scroll>
    </Screen>
  );
}
