import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCheck, type Check } from '@/api';
import { useCommonText, useFailureText } from '@/i18n';
import { Button, CentredMessage, goHome, Page, Skeleton, TopBar } from '@/ui';
import { useText } from './strings';

/** Finds the check that the address names, and stands in for the page until it has. */
export function WithCheck({ children }: { children: (check: Check) => ReactNode }) {
  const t = useText();
  const common = useCommonText();
  const failureText = useFailureText();
  const { check, error, retry } = useCheck(useLocalSearchParams<{ id: string }>().id);
  if (check) return children(check);

  return (
    <Page top={<TopBar title={t('title')} />}>
      {error ? (
        <CentredMessage
          icon="document-outline"
          tone="grey"
          title={t('cannotShow')}
          message={failureText(error)}
        >
          {error.retryCanHelp ? (
            <Button label={common('retry')} onPress={retry} />
          ) : (
            <Button label={common('newCheck')} onPress={goHome} />
          )}
        </CentredMessage>
      ) : (
        <Skeleton heights={[220, 180]} />
      )}
    </Page>
  );
}
