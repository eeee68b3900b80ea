import { MagicLinkRequest } from '@contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useMe } from '@/api';
import { sendSignInMail } from '@/auth';
import { useFailureText, useLanguage } from '@/i18n';
import { Button, Card, Field, Notice, Text } from '@/ui';
import { useText } from './strings';

const resolver = zodResolver(MagicLinkRequest.pick({ email: true }));

export function EmailForm({ onSent }: { onSent: (address: string) => void }) {
  const t = useText();
  const failureText = useFailureText();
  const language = useLanguage();
  const form = useForm({ resolver, defaultValues: { email: useMe().data?.user.email ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });
  const mail = useMutation({
    mutationFn: (address: string) => sendSignInMail(address, language),
    onSuccess: (_, address) => onSent(address),
  });
  const submit = () => !mail.isPending && void form.handleSubmit(({ email }) => mail.mutate(email))();

  return (
    <Card className="gap-4 p-4">
      <Text color="muted">{t('emailHelp')}</Text>
      <Field
        label={t('emailLabel')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        error={fieldState.error && t('emailInvalid')}
      />
      {mail.error && <Notice tone="red" message={failureText(mail.error)} />}
      <Button label={t('sendMail')} busy={mail.isPending} onPress={submit} />
      <Text variant="caption" color="muted">
        {t('mergeNote')}
      </Text>
    </Card>
  );
}
