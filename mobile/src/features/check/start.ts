import { findLink } from '@contract';
import { getRandomBytes } from 'expo-crypto';
import { router } from 'expo-router';
import { Failure, mayCheck, meQuery, queryClient, type CheckInput } from '@/api';
import { useDraft } from './draft';

// Not randomUUID, which browsers withhold from pages served over plain http.
const newKey = () => Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

const begin = (input: CheckInput) => useDraft.setState({ attempt: { key: newKey(), input }, waiting: null });

function draftInput(): CheckInput | null {
  const { picture, text } = useDraft.getState();
  if (picture) return { image: picture };
  const link = findLink(text);
  if (link.ok) return { url: link.url };
  useDraft.setState({ linkProblem: new Failure('invalid_link', { reason: link.reason }) });
  return null;
}

export function checkDraft() {
  const input = draftInput();
  if (!input) return;
  const me = queryClient.getQueryData(meQuery.queryKey);
  if (me && !mayCheck(me, new Date())) {
    useDraft.setState({ waiting: input });
    router.navigate('/paywall');
  } else {
    begin(input);
    router.navigate('/checking');
  }
}

/** Replaces the paywall with the check that led to it. Returns false when none is waiting. */
export function resumeWaitingCheck(): boolean {
  const { waiting } = useDraft.getState();
  if (!waiting) return false;
  begin(waiting);
  router.replace('/checking');
  return true;
}
