import { legalUrl } from '@/config';
import { useCommonText, useLanguage } from '@/i18n';
import { openLink } from '@/lib/openLink';
import { Button, Page, Row, RowGroup, TopBar } from '@/ui';
import { useText } from './strings';

export function StoredDataScreen() {
  const t = useText();
  const common = useCommonText();
  const language = useLanguage();
  return (
    <Page top={<TopBar title={t('stored')} />}>
      <RowGroup title={t('onServer')}>
        <Row icon="finger-print-outline" label={t('identifiers')} detail={t('identifiersDetail')} />
        <Row icon="search-outline" label={t('checks')} detail={t('checksDetail')} />
        <Row icon="card-outline" label={t('purchases')} detail={t('purchasesDetail')} />
      </RowGroup>
      <RowGroup title={t('onDevice')}>
        <Row icon="image-outline" label={t('screenshots')} detail={t('screenshotsDetail')} />
        <Row icon="calendar-outline" label={t('usedWeek')} detail={t('usedWeekDetail')} />
      </RowGroup>
      <Button
        kind="plain"
        icon="open-outline"
        label={common('privacy')}
        onPress={() => openLink(legalUrl('privacy', language))}
      />
    </Page>
  );
}
