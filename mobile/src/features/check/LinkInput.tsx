import { displayDomain, findLink, MAX_PASTE_LENGTH, prefersScreenshot } from '@contract';
import { getStringAsync, getUrlAsync } from 'expo-clipboard';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useFailureText } from '@/i18n';
import { Button, Field, IconButton, Notice } from '@/ui';
import { receiveText, typeText, useDraft } from './draft';
import { useText } from './strings';

async function paste() {
  // Some iOS apps copy a link as a URL alone, with no text. Other systems have no such thing, and reject.
  const text = (await getStringAsync().catch(() => '')).trim() || (await getUrlAsync().catch(() => null));
  if (text) receiveText(text);
  else useDraft.setState({ linkProblem: 'nothing_to_paste' });
}

export function LinkInput({ onSubmit }: { onSubmit?: () => void }) {
  const t = useText();
  const failureText = useFailureText();
  const { text, linkProblem, wantsCursor } = useDraft();
  const link = findLink(text);

  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (!wantsCursor) return;
    field.current?.focus();
    useDraft.setState({ wantsCursor: false });
  }, [wantsCursor]);

  return (
    <>
      <Field
        ref={field}
        label={t('linkLabel')}
        placeholder="https://"
        value={text}
        onChangeText={typeText}
        onSubmitEditing={onSubmit}
        inputMode="url"
        enterKeyHint="go"
        autoComplete="off"
        maxLength={MAX_PASTE_LENGTH}
        error={
          linkProblem === 'nothing_to_paste' ? t('nothingToPaste') : linkProblem && failureText(linkProblem)
        }
        trailing={
          text ? (
            <IconButton label={t('clearLink')} icon="close" onPress={() => typeText('')} />
          ) : (
            <Button kind="raised" compact label={t('paste')} icon="clipboard-outline" onPress={paste} />
          )
        }
      />
      {link.ok && prefersScreenshot(link.url) && (
        <Notice tone="action" icon="bulb" message={t('walledHost', { domain: displayDomain(link.url) })} />
      )}
    </>
  );
}
