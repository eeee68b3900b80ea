import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSessionEnded } from '@/api';
import { signIn, startAfresh, useMailedAddress } from '@/auth';
import { useCommonText, useFailureText } from '@/i18n';
import { Button, ConfirmSheet, goBack, Notice, Page, showToast, Skeleton, TopBar } from '@/ui';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { useText } from './strings';

/** The mail's link carries its token in the query on a phone, and in the fragment on the web. */
function useLinkToken(): string | undefined {
  const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
  return params.token ?? new URLSearchParams(params['#']).get('token') ?? undefined;
}

export function SignInScreen() {
  const t = useText();
  const common = useCommonText();
  const failureText = useFailureText();
  const ended = useSessionEnded();
  const [address, setAddress] = useMailedAddress();
  const [startingOver, setStartingOver] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState(false);
  const askForCode = (mailedTo: string, confirmed: boolean) => {
    setAddress(mailedTo);
    setUnconfirmed(!confirmed);
  };

  const finish = () => {
    showToast(t('signedIn'));
    if (router.canGoBack()) router.back();
    else router.replace('/settings');
    setAddress(null);
  };

  const token = useLinkToken();
  const { mutate: redeem, isPending, error } = useMutation({ mutationFn: signIn, onSuccess: finish });
  useEffect(() => {
    if (token) redeem({ token });
  }, [token, redeem]);

  return (
    <Page top={<TopBar title={common('signIn')} />}>
      {ended && !address && <Notice tone="amber" title={t('endedTitle')} message={t('ended')} />}
      {error && token && (
        <Notice tone="red" message={failureText(error)}>
          {error.retryCanHelp && (
            <Button kind="raised" compact label={common('retry')} onPress={() => redeem({ token })} />
          )}
        </Notice>
      )}
      {isPending ? (
        <Skeleton heights={[220]} />
      ) : address ? (
        <CodeForm
          address={address}
          unconfirmed={unconfirmed}
          onResent={askForCode}
          onSignedIn={finish}
          onChangeAddress={() => setAddress(null)}
        />
      ) : (
        <EmailForm onSent={askForCode} />
      )}
      {ended && <Button kind="plain" label={t('startOver')} onPress={() => setStartingOver(true)} />}
      <ConfirmSheet
        open={startingOver}
        title={t('startOver')}
        message={t('startOverWarning')}
        confirmLabel={t('startOverConfirm')}
        onConfirm={() => startAfresh().then(goBack)}
        onClose={() => setStartingOver(false)}
      />
    </Page>
  );
}
