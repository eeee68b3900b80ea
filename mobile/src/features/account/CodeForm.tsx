import { SIGN_IN_CODE_LENGTH, SignInCode } from '@contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { signIn } from '@/auth';
import { useCommonText, useFailureText } from '@/i18n';
import { Button, Card, Field, Notice, showToast, Text } from '@/ui';
import { useText } from './strings';
import { useSignInMail, type OnMailed } from './useSignInMail';

const resolver = zodResolver(z.object({ code: SignInCode }));

interface Props {
  address: string;
  /** The mail server never said that it took the mail. */
  unconfirmed: boolean;
  onResent: OnMailed;
  onSignedIn: () => void;
  onChangeAddress: () => void;
}

export function CodeForm({ address, unconfirmed, onResent, onSignedIn, onChangeAddress }: Props) {
  const t = useText();
  const common = useCommonText();
  const failureText = useFailureText();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const verify = useMutation({ mutationFn: signIn, onSuccess: onSignedIn });
  const resend = useSignInMail((mailedTo, confirmed) => {
    verify.reset();
    onResent(mailedTo, confirmed);
    if (confirmed) showToast(t('resent'));
  });
  const submit = () => !verify.isPending && void form.handleSubmit((proof) => verify.mutate(proof))();
  const digits = SIGN_IN_CODE_LENGTH;
  const refusal =
    verify.error && (verify.error.isUnanswered ? t('codeUnanswered') : failureText(verify.error));

  return (
    <Card className="gap-4 p-4">
      <Text color="muted">{t('codeHelp', { address })}</Text>
      {unconfirmed && <Notice tone="amber" message={t('mailUnconfirmed')} />}
      <Field
        label={t('codeLabel', { digits })}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        error={fieldState.error ? t('codeInvalid', { digits }) : refusal}
      />
      {resend.error && <Notice tone="red" message={failureText(resend.error)} />}
      <Button label={common('signIn')} busy={verify.isPending} onPress={submit} />
      <View>
        <Button
          kind="plain"
          compact
          label={t('resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate(address)}
        />
        <Button kind="plain" compact label={t('otherAddress')} onPress={onChangeAddress} />
      </View>
    </Card>
  );
}
