import { useFocusEffect } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { useCommonText } from '@/i18n';
import { useOnline } from '@/lib/connection';
import { Button, Card, Page, Text } from '@/ui';
import { useDraft } from './draft';
import { LateVerdictNotice, ServerNotice } from './HomeNotices';
import { LinkInput } from './LinkInput';
import { ChosenPicture, PictureButtons } from './PictureInput';
import { QuotaLine } from './QuotaLine';
import { checkDraft } from './start';
import { useText } from './strings';
import { Tips } from './Tips';

/** Back on Home, the paywall was declined, so a later purchase must not start that check. */
const dropWaitingCheck = () => useDraft.setState({ waiting: null });

/** Below this, Check would start under the dock. */
const ROOMY_HEIGHT = 700;

export function HomeScreen() {
  const t = useText();
  const common = useCommonText();
  const picture = useDraft((draft) => draft.picture);
  const preparing = useDraft((draft) => draft.preparing);
  const online = useOnline();
  const compact = useWindowDimensions().height < ROOMY_HEIGHT;
  const size = compact ? 'section' : 'display';
  useFocusEffect(dropWaitingCheck);

  return (
    <Page underDock>
      <View className="gap-2">
        <Text variant={size} level={1}>
          {t('headline')}
          {'\n'}
          <Text variant={size} color="action">
            {t('headlineAccent')}
          </Text>
        </Text>
        {!compact && <Text color="muted">{t('explanation')}</Text>}
      </View>
      <ServerNotice />
      <LateVerdictNotice />
      <Card className="gap-3 p-4">
        {picture ? (
          <ChosenPicture picture={picture} compact={compact} />
        ) : (
          <LinkInput onSubmit={online ? checkDraft : undefined} />
        )}
        {!(compact && picture) && <PictureButtons />}
        <Button
          label={common('check')}
          icon="search"
          disabled={!online}
          busy={preparing}
          onPress={checkDraft}
        />
        <QuotaLine />
      </Card>
      <Tips />
    </Page>
  );
}
