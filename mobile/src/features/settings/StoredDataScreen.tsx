import { Linking } from 'react-native';
import { legalUrls } from '@/config';
import { useCommonText } from '@/i18n';
import { Button, Page, Row, RowGroup, TopBar } from '@/ui';
import { useText } from './strings';

export function StoredDataScreen() {
  const t = useText();
  const common = useCommonText();
  return (
    <Page top={<TopBar title={t('stored')} />}>
      <RowGroup title={t('onServer')}>
        <Row icon="finger-print-outline" label={t('identifiers')} detail={t('identifiersDetail')} />
        <Row icon="search-outline" label={t('checks')} detail={t('checksDetail')} />
        <Row icon="card-outline" label={t('purchases')} detail={t('purchasesDetail')} />
      </RowGroup>
      <RowGroup title={t('onDevice')}>
        <Row icon="image-outline" label={t('screenshots')} detail={t('screenshotsDetail')} />
      </RowGroup>
      <Button
        kind="plain"
        icon="open-outline"
        label={common('privacy')}
        onPress={() => void Linking.openURL(legalUrls.privacy)}
      />
    </Page>
  );
}
