import { displayDomain } from '@contract';
import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { sendCheck, type Attempt, type CheckInput, type Failure } from '@/api';
import { Card, Disc, Page, Text } from '@/ui';
import { CheckFailed } from './CheckFailed';
import { CheckProgress } from './CheckProgress';
import { clearDraft, useDraft } from './draft';
import { PicturePreview } from './PictureInput';
import { useArrivedVerdict } from './verdictArrival';

export function CheckingScreen() {
  const [attempt] = useState(() => useDraft.getState().attempt);
  return attempt ? <Checking attempt={attempt} /> : <Redirect href="/" />;
}

function Checking({ attempt }: { attempt: Attempt }) {
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = failure === null;

  // Leaving the screen in any way, the system's Back included, aborts the request.
  useEffect(() => {
    if (!running) return;
    const request = new AbortController();
    sendCheck(attempt, request.signal).catch((error: Failure) => {
      if (request.signal.aborted) return;
      if (error.code !== 'quota_exhausted') return setFailure(error);
      useDraft.setState({ waiting: attempt.input });
      router.replace('/paywall');
    });
    return () => request.abort();
  }, [attempt, running]);

  const arrivedId = useArrivedVerdict()?.id;
  useEffect(() => {
    if (!arrivedId) return;
    router.replace(`/result/${arrivedId}`);
    clearDraft();
  }, [arrivedId]);

  const source = <Source input={attempt.input} />;
  return (
    <Page>
      {failure ? (
        <CheckFailed failure={failure} source={source} onRetry={() => setFailure(null)} />
      ) : (
        <CheckProgress source={source} />
      )}
    </Page>
  );
}

function Source({ input }: { input: CheckInput }) {
  if ('image' in input) {
    return (
      <Card className="p-2">
        <PicturePreview uri={input.image.uri} height={200} />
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
