import { SIGN_IN_CODE_LENGTH, SignInCode } from '@contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { sendSignInMail, signIn } from '@/auth';
import { useCommonText, useFailureText, useLanguage } from '@/i18n';
import { Button, Card, Field, Notice, showToast, Text } from '@/ui';
import { useText } from './strings';

const resolver = zodResolver(z.object({ code: SignInCode }));

interface Props {
  address: string;
  onSignedIn: () => void;
  onChangeAddress: () => void;
}

export function CodeForm({ address, onSignedIn, onChangeAddress }: Props) {
  const t = useText();
  const common = useCommonText();
  const failureText = useFailureText();
  const language = useLanguage();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const verify = useMutation({ mutationFn: signIn, onSuccess: onSignedIn });
  const resend = useMutation({
    mutationFn: () => sendSignInMail(address, language),
    onSuccess() {
      verify.reset();
      showToast(t('resent'));
    },
  });
  const submit = () => !verify.isPending && void form.handleSubmit((proof) => verify.mutate(proof))();
  const digits = SIGN_IN_CODE_LENGTH;

  return (
    <Card className="gap-4 p-4">
      <Text color="muted">{t('codeHelp', { address })}</Text>
      <Field
        label={t('codeLabel', { digits })}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        error={fieldState.error ? t('codeInvalid', { digits }) : verify.error && failureText(verify.error)}
      />
      {resend.error && <Notice tone="red" message={failureText(resend.error)} />}
      <Button label={common('signIn')} busy={verify.isPending} onPress={submit} />
      <View>
        <Button kind="plain" compact label={t('resend')} busy={resend.isPending} onPress={resend.mutate} />
        <Button kind="plain" compact label={t('otherAddress')} onPress={onChangeAddress} />
      </View>
    </Card>
  );
}
