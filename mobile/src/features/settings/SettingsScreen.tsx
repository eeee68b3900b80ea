import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { legalUrls } from '@/config';
import { AccountGroup } from '@/features/account';
import { SubscriptionGroup } from '@/features/billing';
import { useCommonText } from '@/i18n';
import { Page, Row, RowGroup, Text } from '@/ui';
import { DeleteGroup } from './DeleteGroup';
import { LanguageGroup } from './LanguageGroup';
import { useText } from './strings';

export function SettingsScreen() {
  const t = useText();
  const common = useCommonText();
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
          onPress={() => void Linking.openURL(legalUrls.privacy)}
        />
        <Row
          icon="document-text-outline"
          label={common('terms')}
          external
          onPress={() => void Linking.openURL(legalUrls.terms)}
        />
      </RowGroup>
      <DeleteGroup />
      <Text variant="caption" color="muted" className="text-center">
        Trust Check {Constants.expoConfig?.version}
      </Text>
    </Page>
  );
}
