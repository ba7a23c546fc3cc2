import { LIMITS } from '@retail-merchant/core';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useCommand, useList } from '@/data';
import { Button, Chip, Column, Empty, IconButton, Input, ListRow, PagedList, Row, Sheet, toastFailure } from '@/ui';
import { CardPicker, type PickedCard } from './cards';

interface ComposerProps {
  canSend: boolean;
  isSending: boolean;
  /** What was typed stays if this rejects. */
  onSend(draft: { body: string; attachment: PickedCard | undefined }): Promise<unknown>;
}

export function Composer({ canSend, isSending, onSend }: ComposerProps) {
  const [body, setBody] = useState('');
  const [attachment, setAttachment] = useState<PickedCard>();
  const [sheet, setSheet] = useState<'card' | 'replies'>();
  const close = () => setSheet(undefined);
  const isReady = canSend && !isSending && (body.trim() !== '' || !!attachment);

  function send() {
    if (!isReady) return;
    const clear = () => {
      // More may have been typed while it was on its way.
      setBody((current) => (current.startsWith(body) ? current.slice(body.length) : current));
      setAttachment(undefined);
    };
    onSend({ body, attachment }).then(clear, () => undefined);
  }

  return (
    <>
      {attachment && (
        <Row>
          <Chip removable label={attachment.title} onPress={() => setAttachment(undefined)} />
        </Row>
      )}
      <Row>
        <IconButton label="Attach a card" icon={Paperclip} ink="muted" onPress={() => setSheet('card')} />
        <IconButton label="Saved replies" icon={MessageSquareText} ink="muted" onPress={() => setSheet('replies')} />
        <Column grow>
          <Input
            aria-label="Message"
            placeholder="Message"
            value={body}
            onChangeText={setBody}
            maxLength={LIMITS.messageCharacters}
            enterKeyHint="send"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={send}
          />
        </Column>
        <IconButton
          label="Send"
          icon={SendHorizontal}
          ink={isReady ? 'accent' : 'muted'}
          disabled={!isReady}
          onPress={send}
        />
      </Row>
      {sheet === 'card' && <CardPicker onPick={setAttachment} onClose={close} />}
      {sheet === 'replies' && <SavedReplies typed={body.trim()} onPick={setBody} onClose={close} />}
    </>
  );
}

function SavedReplies({ typed, onPick, onClose }: { typed: string; onPick(body: string): void; onClose(): void }) {
  const [save, remove] = [useCommand('chat.saveReply'), useCommand('chat.deleteReply')];
  const replies = useList('chat.savedReplies', {});
  const isNew = typed !== '' && !replies.data?.some(({ body }) => body === typed);
  const footer = isNew && (
    <Button
      kind="secondary"
      label="Save what I have typed"
      busy={save.isRunning}
      onPress={() => save.run({ body: typed }).catch(toastFailure)}
    />
  );
  return (
    <Sheet tall title="Saved replies" onClose={onClose} footer={footer}>
      <PagedList
        from={replies}
        keyOf={({ id }) => id}
        empty={
          <Empty
            icon={MessageSquareText}
            title="No saved replies"
            hint="Type a reply that you often give, then open this again to save it."
          />
        }
        row={({ id, body }) => (
          <Row>
            <Column grow>
              <ListRow
                title={body}
                onPress={() => {
                  onPick(body);
                  onClose();
                }}
              />
            </Column>
            <IconButton
              label={`Delete “${body}”`}
              icon={Trash}
              ink="muted"
              onPress={() => remove.run({ id }).catch(toastFailure)}
            />
          </Row>
        )}
      />
    </Sheet>
  );
}
