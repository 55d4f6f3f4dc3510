import {useState} from 'react';
import {RowGroup} from '../../../components/Card';
import {showToast} from '../../../components/overlays/toast';
import {Row} from '../../../components/Row';
import {Tag} from '../../../components/Tag';
import {RotateCcw, Sparkles} from '../../../constants/icons';
import {useActions, useData} from '../../../hooks/useStore';
import {purchaseWords} from '../../plus/purchaseWords';
import {useUpgrade} from '../../plus/UpgradeSheet';

export function PlusRows() {
  const unlocked = useData(state => state.settings.plusUnlocked);
  const {restorePlus} = useActions();
  const upgrade = useUpgrade();
  const [busy, setBusy] = useState(false);

  async function restore() {
    setBusy(true);
    const result = await restorePlus();
    setBusy(false);
    showToast({text: purchaseWords(result), problem: result.kind === 'error'});
  }

  return (
    <RowGroup>
      {unlocked ? (
        <Row
          icon={Sparkles}
          title="Kempt Plus"
          value={<Tag label="Yours" tone="good" />}
        />
      ) : (
        <Row
          icon={Sparkles}
          title="Kempt Plus"
          value="Not bought"
          chevron
          onPress={upgrade}
        />
      )}
      <Row
        icon={RotateCcw}
        title="Restore purchases"
        chevron
        busy={busy}
        disabled={busy}
        onPress={restore}
      />
    </RowGroup>
  );
}
