import { MagicLinkRequest } from '@contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { failedBecause, useMe } from '@/api';
import { useFailureText } from '@/i18n';
import { Button, Card, Field, Notice, Text } from '@/ui';
import { useText } from './strings';
import { useSignInMail, type OnMailed } from './useSignInMail';

const resolver = zodResolver(MagicLinkRequest.pick({ email: true }));

export function EmailForm({ onSent }: { onSent: OnMailed }) {
  const t = useText();
  const failureText = useFailureText();
  const form = useForm({ resolver, defaultValues: { email: useMe().data?.user.email ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });
  const mail = useSignInMail(onSent);
  const refused = failedBecause(mail.error, 'address_refused');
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
        error={fieldState.error ? t('emailInvalid') : refused ? failureText(mail.error) : null}
      />
      {mail.error && !refused && <Notice tone="red" message={failureText(mail.error)} />}
      <Button label={t('sendMail')} busy={mail.isPending} onPress={submit} />
      <Text variant="caption" color="muted">
        {t('mergeNote')}
      </Text>
    </Card>
  );
}
