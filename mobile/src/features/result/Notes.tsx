import type { Check } from '@/api';
import { useDateText } from '@/i18n';
import { Row, RowGroup } from '@/ui';
import { openPictures } from './marks';
import { useText } from './strings';

export function Notes({ check, hasScreenshot }: { check: Check; hasScreenshot: boolean }) {
  const t = useText();
  const date = useDateText()(check.createdAt, 'moment');
  return (
    <RowGroup>
      {check.suggestReadReviews && (
        <Row icon="star-half-outline" label={t('readReviews')} detail={t('readReviewsWhy')} />
      )}
      {check.notSeen.length > 0 && (
        <Row
          icon="eye-off-outline"
          label={t('notSeen')}
          detail={check.notSeen.map((part) => t(`notSeen.${part}`)).join(' ')}
        />
      )}
      {hasScreenshot && (
        <Row icon="image-outline" label={t('wholeScreenshot')} onPress={() => openPictures(check.id)} />
      )}
      <Row icon="time-outline" label={t(`counted.${check.countedAgainst}`)} detail={date} />
    </RowGroup>
  );
}
