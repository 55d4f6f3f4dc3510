import {Notice} from '../../components/Notice';
import {showProblem} from '../../components/overlays/toast';
import {useOverlays} from '../../components/overlays/useOverlays';
import {useActions, useData} from '../../hooks/useStore';
import {nameCollections} from '../../lib/unreadable';

/** Stands on every screen for as long as anything could not be read. */
export function RetryNote() {
  const unreadable = useData(state => state.unreadable);
  const actions = useActions();
  const {confirm} = useOverlays();
  if (unreadable.length === 0) {
    return null;
  }
  const names = nameCollections(unreadable);

  async function retry() {
    const outcome = await actions.load();
    if (!outcome.ok || outcome.result.length > 0) {
      showProblem(
        'That did not work. You can try again later, or import a backup in Settings.',
      );
    }
  }

  async function startAfresh() {
    const agreed = await confirm({
      title: 'Start afresh?',
      message: `This erases your ${names} for good, with anything that depends on them. If you have a backup, import it in Settings instead.`,
      accept: 'Erase',
      destructive: true,
    });
    if (agreed) {
      await actions.startAfresh();
    }
  }

  return (
    <Notice
      tone="danger"
      text={`Your ${names} could not be loaded. Nothing has been erased.`}
      actions={[
        {label: 'Start afresh', onPress: startAfresh},
        {label: 'Retry', onPress: retry},
      ]}
    />
  );
}
