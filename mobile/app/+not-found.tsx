import { useCommonText } from '@/i18n';
import { Button, CentredMessage, goHome, Page } from '@/ui';

export default function NotFound() {
  const t = useCommonText();
  return (
    <Page>
      <CentredMessage icon="compass-outline" title={t('noSuchPage')}>
        <Button label={t('newCheck')} onPress={goHome} />
      </CentredMessage>
    </Page>
  );
}
