import {Button} from '../../../components/Button';
import {showToast} from '../../../components/overlays/toast';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Text} from '../../../components/Text';
import {useNarrow} from '../../../components/useRoom';
import {useOneAtATime} from '../../../components/useOneAtATime';
import {Copy, Share2} from '../../../constants/icons';
import {useHandOffs} from '../../../hooks/useHandOffs';
import {useActions} from '../../../hooks/useStore';
import {codePointCount} from '../../../lib/text';
import {listOf} from '../../../lib/words';
import {LIMITS, formatNumber} from '../../../models/fields';
import type {Composer} from '../useComposer';

export function ComposerFooter({composer}: {composer: Composer}) {
  const {text, shop, saved, missing, exposedReasons} = composer;
  const {saveDraft} = useActions();
  const {confirm} = useOverlays();
  const handOffs = useHandOffs();
  const alone = useOneAtATime();
  const narrow = useNarrow();
  const empty = !text.trim();
  const tooLong = codePointCount(text) > LIMITS.draft;
  // The check may be scrolled out of view, so Copy and Share repeat it.
  const concern = [
    missing.length > 0 &&
      `It leaves out ${listOf(missing.map(note => note.text))}.`,
    exposedReasons.length > 0 && 'It holds a private reason.',
  ]
    .filter(Boolean)
    .join(' ');

  async function save() {
    const outcome = await saveDraft(shop?.id ?? null, text, saved?.id);
    if (outcome.ok) {
      composer.markSaved(outcome.result.id);
      showToast({text: 'Draft saved'});
    }
  }

  async function share() {
    if (
      !concern ||
      (await confirm({
        title: 'Share it as it is?',
        message: concern,
        accept: 'Share',
      }))
    ) {
      await handOffs.share(text);
    }
  }

  const copy = () =>
    handOffs.copy(text, {
      text: 'Copied',
      detail: concern || 'Paste it wherever you message the shop.',
      problem: !!concern,
    });

  return (
    <>
      {tooLong && (
        <Text variant="caption" tone="muted" className="w-full px-1">
          {`A saved draft holds up to ${formatNumber(
            LIMITS.draft,
          )} characters. Copy and Share take the whole message.`}
        </Text>
      )}
      <Button
        look="tonal"
        label="Save draft"
        disabled={empty || tooLong}
        onPress={() => alone(save)}
      />
      <Button
        look="tonal"
        label="Share"
        icon={narrow ? undefined : Share2}
        disabled={empty}
        onPress={share}
      />
      <Button
        label="Copy"
        icon={narrow ? undefined : Copy}
        disabled={empty}
        onPress={copy}
      />
    </>
  );
}
