import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlays} from '../../components/overlays/useOverlays';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {
  CalendarHeart,
  CircleCheck,
  Copy,
  Info,
  Sparkles,
} from '../../constants/icons';
import {useActions, useAppStore, useData} from '../../hooks/useStore';
import {purchaseWords} from './purchaseWords';

/** Time to read "Unlocked" before the sheet carries on. */
const LINGER_MS = 1200;

function UpgradeSheet({onClose}: {onClose(): void}) {
  const actions = useActions();
  const unlocked = useData(state => state.settings.plusUnlocked);
  const hasEvent = useData(state => state.events.length > 0);
  const [waitingFor, setWaitingFor] = useState<
    'price' | 'buyPlus' | 'restorePlus' | null
  >('price');
  const [price, setPrice] = useState<string>();
  const [answer, setAnswer] = useState<string>();

  useEffect(() => {
    actions.getPlusPrice().then(result => {
      setWaitingFor(null);
      return result.kind === 'price'
        ? setPrice(result.price)
        : setAnswer(result.message);
    });
  }, [actions]);

  useEffect(() => {
    const timer = unlocked ? setTimeout(() => onClose(), LINGER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [unlocked, onClose]);

  async function ask(action: 'buyPlus' | 'restorePlus') {
    setWaitingFor(action);
    setAnswer(undefined);
    setAnswer(purchaseWords(await actions[action]()));
    setWaitingFor(null);
  }

  const disabled = unlocked || waitingFor !== null;
  return (
    <Sheet label="Kempt Plus" onDismiss={onClose}>
      <View className="items-center gap-1.5 py-2">
        <IconTile glyph={Sparkles} large />
        <Text role="heading" variant="display">
          Kempt Plus
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          One purchase. No subscription.
        </Text>
      </View>
      <RowGroup>
        <Row
          leading={<IconTile glyph={CalendarHeart} />}
          title="As many events as you like"
          detail="Keep past ones and plan several at once"
        />
        <Row
          leading={<IconTile glyph={Copy} />}
          title="Reuse a previous plan"
          detail="Its dates move to fit the new event"
        />
      </RowGroup>
      <View className="gap-2.5 px-3.5 pt-1">
        {unlocked ? (
          <Notice tone="good" icon={CircleCheck} text="Unlocked" />
        ) : (
          answer && <Notice icon={Info} text={answer} />
        )}
        <Button
          label={price ? `Buy for ${price}` : 'Buy'}
          busy={waitingFor === 'price' || waitingFor === 'buyPlus'}
          disabled={disabled}
          onPress={() => ask('buyPlus')}
        />
        <Button
          look="tonal"
          label="Restore"
          busy={waitingFor === 'restorePlus'}
          disabled={disabled}
          onPress={() => ask('restorePlus')}
        />
        {hasEvent && (
          <Text variant="caption" tone="muted" className="text-center">
            One event is always free. Delete yours, finished or not, to plan
            another.
          </Text>
        )}
      </View>
    </Sheet>
  );
}

/** Opens the Upgrade sheet, and resolves to whether the user has Plus after it. */
export function useUpgrade() {
  const {state} = useAppStore();
  const {present} = useOverlays();
  const hasPlus = () => state.getState().settings.plusUnlocked;
  return async () => {
    if (!hasPlus()) {
      await present(close => <UpgradeSheet onClose={close} />);
    }
    return hasPlus();
  };
}
