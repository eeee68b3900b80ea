import { displayDomain } from '@contract';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import {
  sendCheck,
  useHistory,
  verdictOf,
  type Attempt,
  type Check,
  type CheckInput,
  type Failure,
} from '@/api';
import { Card, Disc, Page, Text } from '@/ui';
import { CheckFailed } from './CheckFailed';
import { CheckProgress } from './CheckProgress';
import { useDraft } from './draft';
import { PicturePreview } from './PicturePreview';

interface Props {
  attempt: Attempt;
  onVerdict: (check: Check) => void;
}

/** Sends the attempt, and shows the wait or the failure until there is a verdict. */
export function Checking({ attempt, onVerdict }: Props) {
  const [answer, setAnswer] = useState<Check>();
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = failure === null;

  // Leaving the screen in any way, the system's Back included, aborts the request.
  useEffect(() => {
    if (!running) return;
    const request = new AbortController();
    sendCheck(attempt, request.signal).then(setAnswer, (error: Failure) => {
      if (request.signal.aborted) return;
      if (error.code !== 'quota_exhausted') return setFailure(error);
      useDraft.setState({ waiting: attempt.input, attempt: null });
      router.replace('/paywall');
    });
    return () => request.abort();
  }, [attempt, running]);

  // History does not say which addition changed a check, so it is believed only when the answer went missing.
  const inHistory = verdictOf(attempt, useHistory().checks);
  const verdict = answer ?? (!attempt.addTo || failure?.isUnanswered ? inHistory : undefined);
  const finish = useEffectEvent(() => verdict && onVerdict(verdict));
  const arrived = verdict !== undefined;
  useEffect(() => {
    if (arrived) finish();
  }, [arrived]);

  const shown = { source: <Source input={attempt.input} />, adding: attempt.addTo !== undefined };
  return (
    <Page>
      {failure ? (
        <CheckFailed {...shown} failure={failure} onRetry={() => setFailure(null)} />
      ) : (
        <CheckProgress {...shown} />
      )}
    </Page>
  );
}

function Source({ input }: { input: CheckInput }) {
  if ('parts' in input) {
    return (
      <Card className="p-2">
        <PicturePreview parts={input.parts} height={200} />
      </Card>
    );
  }
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Disc icon="link" tone="action" />
      <View className="flex-1">
        <Text variant="strong">{displayDomain(input.url)}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {input.url}
        </Text>
      </View>
    </Card>
  );
}
