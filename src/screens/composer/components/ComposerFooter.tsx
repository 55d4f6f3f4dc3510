import {Button} from '../../../components/Button';
import {showToast} from '../../../components/overlays/toast';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Text} from '../../../components/Text';
import {useNarrow} from '../../../components/useRoom';
import {useOneAtATime} from '../../../components/useOneAtATime';
import {Copy, Share2} from '../../../constants/icons';
import {useHandOffs} from '../../../hooks/useHandOffs';
import {useActions} from '../../../hooks/useStore';
import {formatNotes} from '../../../lib/messages/check';
import {LIMITS, formatNumber} from '../../../models/fields';
import type {Composer} from '../useComposer';

/** Summarises MessageCheck, which may be scrolled out of view. Empty when the check passes. */
function formatWarning({
  areNotesUnreadable,
  missing,
  unexpectedNotes,
  exposedReasons,
  editedSections,
}: Composer) {
  return [
    areNotesUnreadable && 'Your avoid notes could not be loaded.',
    missing.length > 0 && `It leaves out ${formatNotes(missing)}.`,
    unexpectedNotes.length > 0 &&
      `It still lists ${formatNotes(unexpectedNotes)}.`,
    exposedReasons.length > 0 && 'It holds a private reason.',
    editedSections.length > 0 &&
      'A part that you edited may not match your choices.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function ComposerFooter({composer}: {composer: Composer}) {
  const {text, shop, saved, isTooLong} = composer;
  const {saveDraft} = useActions();
  const {confirm} = useOverlays();
  const handOffs = useHandOffs();
  const alone = useOneAtATime();
  const narrow = useNarrow();
  const empty = !text.trim();
  const warning = formatWarning(composer);

  async function save() {
    const outcome = await saveDraft(shop?.id ?? null, text, saved?.id);
    if (outcome.ok) {
      composer.markSaved(outcome.result.id);
      showToast({text: 'Draft saved'});
    }
  }

  async function share() {
    if (
      !warning ||
      (await confirm({
        title: 'Share it as it is?',
        message: warning,
        accept: 'Share',
      }))
    ) {
      await handOffs.share(text);
    }
  }

  const copy = () =>
    handOffs.copy(text, {
      text: 'Copied',
      detail: warning || 'Paste it wherever you message the shop.',
      problem: !!warning,
    });

  return (
    <>
      {isTooLong && (
        <Text variant="caption" tone="muted" className="w-full px-1">
          {`A saved draft holds up to ${formatNumber(
            LIMITS.draft,
          )} characters. Copy and Share take the whole message.`}
        </Text>
      )}
      <Button
        look="tonal"
        label="Save draft"
        disabled={empty || isTooLong}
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
