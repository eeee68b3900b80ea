import { router, useIsFocused } from 'expo-router';
import { rereadHistory, useHistory, useMe, useSessionEnded, verdictOf } from '@/api';
import { useCommonText, useFailureText } from '@/i18n';
import { useOnline } from '@/lib/connection';
import { Button, Notice } from '@/ui';
import { useDraft } from './draft';
import { useText } from './strings';

export function ServerNotice() {
  const common = useCommonText();
  const failureText = useFailureText();
  const { error, isFetching, refetch } = useMe();
  const ended = useSessionEnded();
  if (!useOnline() || !error) return null;

  const retry = () => void Promise.all([refetch(), rereadHistory()]);
  return (
    <Notice tone="amber" message={failureText(error)}>
      {ended ? (
        <Button kind="raised" compact label={common('signIn')} onPress={() => router.navigate('/sign-in')} />
      ) : (
        <Button kind="raised" compact label={common('retry')} busy={isFetching} onPress={retry} />
      )}
    </Notice>
  );
}

/** A check can finish as it is cancelled, or lose its answer. It was counted, so it must not go unseen. */
export function LateVerdictNotice() {
  const t = useText();
  const attempt = useDraft((draft) => draft.attempt);
  const { checks } = useHistory();
  const check = attempt && verdictOf(attempt, checks);
  if (!useIsFocused() || !check) return null;

  const open = () => {
    router.navigate(`/result/${check.id}`);
    useDraft.setState({ attempt: null });
  };
  return (
    <Notice tone="action" icon="checkmark-done" message={t('arrivedAnyway')}>
      <Button kind="raised" compact label={t('seeResult')} onPress={open} />
    </Notice>
  );
}
