import {useRef} from 'react';
import type {ScrollView} from 'react-native';
import {RowGroup} from '../../components/Card';
import {Intro} from '../../components/Intro';
import {useOverlays} from '../../components/overlays/useOverlays';
import {Scroll} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useData} from '../../hooks/useStore';
import {draftsFor} from '../../lib/messages/records';
import type {MessageDraft} from '../../models/messageDraft';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {ChoicesCard} from './components/ChoicesCard';
import {ComposerFooter} from './components/ComposerFooter';
import {DraftRow} from './components/DraftRow';
import {MessageBox} from './components/MessageBox';
import {MessageCheck} from './components/MessageCheck';
import {useComposer} from './useComposer';

export function ComposerScreen({route}: ScreenProps<'Composer'>) {
  const composer = useComposer(route.params);
  const {shop, items, notes, choices, choose, text, setText, unsaved} =
    composer;
  const drafts = draftsFor(
    useData(state => state.messageDrafts),
    shop?.id ?? null,
  );
  const {confirm, confirmDiscard} = useOverlays();
  const scrollRef = useRef<ScrollView>(null);
  useLeaveGuard(unsaved);

  async function rebuild() {
    const agreed = await confirm({
      title: 'Rebuild from template?',
      message: 'The message is written afresh, and your edits to it are lost.',
      accept: 'Rebuild',
      destructive: true,
    });
    if (agreed) {
      composer.rebuild();
    }
  }

  async function resume(draft: MessageDraft) {
    if (!unsaved || (await confirmDiscard())) {
      composer.resume(draft);
      // The draft list is below the message, and the check's warnings are above it.
      scrollRef.current?.scrollTo({y: 0});
    }
  }

  return (
    <StackScreen
      title={shop ? `Message to ${shop.name}` : 'New message'}
      footer={<ComposerFooter composer={composer} />}>
      <Scroll ref={scrollRef}>
        {composer.resumed ? (
          <Intro text="A saved draft, checked against your notes as they are today." />
        ) : (
          <ChoicesCard
            items={items}
            notes={notes}
            choices={choices}
            onChoose={choose}
          />
        )}
        <MessageCheck composer={composer} onRebuild={rebuild} />
        <MessageBox
          text={text}
          characterCount={composer.characterCount}
          isTooLong={composer.isTooLong}
          onChange={setText}
          onRebuild={rebuild}
        />
        {drafts.length > 0 && (
          <>
            <SectionTitle title="Saved drafts" />
            <RowGroup>
              {drafts.map(draft => (
                <DraftRow
                  key={draft.id}
                  draft={draft}
                  onResume={() => resume(draft)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </Scroll>
    </StackScreen>
  );
}
