import {use, useMemo} from 'react';
import type {PickerProps} from '../../services/picker';
import {ChoiceSheet, type Choice} from './ChoiceSheet';
import {Dialog, type DialogProps} from './Dialog';
import {OverlayContext} from './OverlayHost';

type Question = Omit<DialogProps, 'onAccept' | 'onDismiss'>;

/** Questions that can be awaited. A dismissed one answers undefined. */
export function useOverlays() {
  const {present, Picker} = use(OverlayContext)!;
  return useMemo(() => {
    const confirm = (question: Question) =>
      present<true>(close => (
        <Dialog {...question} onAccept={() => close(true)} onDismiss={close} />
      ));
    const choose = <T,>(choice: Choice<T>) =>
      present<T>(close => <ChoiceSheet {...choice} onClose={close} />);

    return {
      present,
      confirm,
      choose,
      /** A choice of things to do. */
      menu: async (choice: Choice<() => unknown>) => (await choose(choice))?.(),
      tell: (title: string, message: string) =>
        confirm({title, message, accept: 'OK', cancel: null}),
      pick: (request: Omit<PickerProps, 'onClose'>) =>
        present<string>(close => <Picker {...request} onClose={close} />),
      confirmDiscard: () =>
        confirm({
          title: 'Discard your changes?',
          message: 'What you changed here has not been saved.',
          accept: 'Discard',
          cancel: 'Keep editing',
          destructive: true,
        }),
    };
  }, [present, Picker]);
}
