import { findLink } from '@contract';
import { router } from 'expo-router';
import { Failure, mayCheck, meQuery, queryClient, type CheckInput } from '@/api';
import { newAttempt } from './attempt';
import { useDraft } from './draft';

const begin = (input: CheckInput) => useDraft.setState({ attempt: newAttempt(input), waiting: null });

function draftInput(): CheckInput | null {
  const { picture, text } = useDraft.getState();
  if (picture) return { parts: picture.parts };
  const link = findLink(text);
  if (link.ok) return { url: link.url };
  useDraft.setState({ linkProblem: new Failure('invalid_link', { reason: link.reason }) });
  return null;
}

const contentOf = (input: CheckInput) => ('url' in input ? input.url : input.parts);

export function checkDraft() {
  const input = draftInput();
  if (!input) return;
  const { attempt } = useDraft.getState();
  // The same input again is a retry, whatever the quota says: its verdict may be what used the free check.
  if (attempt && contentOf(attempt.input) === contentOf(input)) return router.navigate('/checking');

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
