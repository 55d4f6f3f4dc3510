import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {Row} from '../../../components/Row';
import {ShieldBan, Store} from '../../../constants/icons';
import {useParts} from '../../../hooks/useStore';
import {countOf} from '../../../lib/words';
import {useStack} from '../../../navigation/routes';

export function Shortcuts() {
  const stack = useStack();
  const {avoidNotes, shops} = useParts('avoidNotes', 'shops');
  return (
    <Columns>
      <Card className="grow justify-center">
        <Row
          strong
          icon={ShieldBan}
          title="Avoid notes"
          detail={countOf(avoidNotes.length, 'note')}
          onPress={() => stack.navigate('AvoidNotes')}
        />
      </Card>
      <Card className="grow justify-center">
        <Row
          strong
          icon={Store}
          title="Shops"
          detail={countOf(shops.length, 'shop')}
          onPress={() => stack.navigate('Shops')}
        />
      </Card>
    </Columns>
  );
}
