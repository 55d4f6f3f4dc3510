import {
  showProblem,
  showToast,
  type Message,
} from '../components/overlays/toast';
import {useOverlays} from '../components/overlays/useOverlays';
import {createTelLink, webLink} from '../lib/messages/links';
import {useAppStore} from './useStore';

/** Passes things to other apps. Where none answers, it offers to copy instead. */
export function useHandOffs() {
  const {handOffs} = useAppStore().services;
  const {confirm} = useOverlays();

  const copy = (text: string, toast: Message = {text: 'Copied'}) =>
    handOffs.copy(text).then(
      () => showToast(toast),
      () =>
        showProblem(
          'That could not be copied. Select the text and copy it by hand.',
        ),
    );

  const orCopy = (
    handOff: Promise<void>,
    text: string,
    title: string,
    message = text,
  ) =>
    handOff.catch(
      async () =>
        (await confirm({title, message, accept: 'Copy'})) && copy(text),
    );

  return {
    copy,
    call: (phone: string) =>
      orCopy(
        handOffs.openLink(createTelLink(phone)),
        phone,
        'The dialler could not be opened',
      ),
    openPage: (url: string) =>
      orCopy(
        handOffs.openLink(webLink(url)),
        url,
        'The booking page could not be opened',
      ),
    share: (text: string) =>
      orCopy(
        handOffs.share(text),
        text,
        'Sharing could not be opened',
        'You can copy the message and paste it instead.',
      ),
  };
}
