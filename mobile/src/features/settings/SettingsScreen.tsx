import Constants from 'expo-constants';
import { router } from 'expo-router';
import { legalUrl } from '@/config';
import { AccountGroup } from '@/features/account';
import { SubscriptionGroup } from '@/features/billing';
import { useCommonText, useLanguage } from '@/i18n';
import { openLink } from '@/lib/openLink';
import { Page, Row, RowGroup, Text } from '@/ui';
import { DeleteGroup } from './DeleteGroup';
import { LanguageGroup } from './LanguageGroup';
import { useText } from './strings';

export function SettingsScreen() {
  const t = useText();
  const common = useCommonText();
  const language = useLanguage();
  return (
    <Page underDock>
      <Text variant="display" level={1}>
        {common('settings')}
      </Text>
      <AccountGroup />
      <SubscriptionGroup />
      <LanguageGroup />
      <RowGroup title={t('yourData')}>
        <Row icon="server-outline" label={t('stored')} onPress={() => router.navigate('/stored-data')} />
        <Row
          icon="lock-closed-outline"
          label={common('privacy')}
          external
          onPress={() => openLink(legalUrl('privacy', language))}
        />
        <Row
          icon="document-text-outline"
          label={common('terms')}
          external
          onPress={() => openLink(legalUrl('terms', language))}
        />
      </RowGroup>
      <DeleteGroup />
      <Text variant="caption" color="muted" className="text-center">
        Trust Check {Constants.expoConfig?.version}
      </Text>
    </Page>
  );
}
