import { Image } from 'expo-image';
import { router } from 'expo-router';
import { Linking, useWindowDimensions, View } from 'react-native';
import type { Picture } from '@/features/picture';
import { useFailureText } from '@/i18n';
import { tokens } from '@/theme';
import { Button, Icon, IconButton, Notice, Text, Touchable } from '@/ui';
import { choosePicture, setPicture, switchToLink, useDraft } from './draft';
import { useText } from './strings';

const SOURCES = [
  { source: 'library', icon: 'image-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;

export function PicturePreview({ uri, height }: { uri: string; height: number }) {
  return (
    <View className="rounded-md bg-inset p-3">
      <Image
        source={uri}
        accessible
        accessibilityLabel={useText()('yourScreenshot')}
        contentFit="contain"
        cachePolicy="none"
        style={{ height, borderRadius: tokens.radius.xs }}
      />
    </View>
  );
}

export function ChosenPicture({ picture }: { picture: Picture }) {
  const t = useText();
  const openCrop = () => router.navigate('/crop');
  return (
    <>
      <View>
        <PicturePreview uri={picture.uri} height={168} />
        <View className="absolute right-2 top-2">
          <IconButton
            label={t('removePicture')}
            icon="close"
            className="bg-card"
            onPress={() => setPicture(null)}
          />
        </View>
      </View>
      {picture.cropped && (
        <Button kind="plain" compact icon="crop" label={t('cropAgain')} onPress={openCrop} />
      )}
      {picture.long && !picture.cropped && (
        <Notice tone="amber" title={t('tooLongTitle')} message={t('tooLong')}>
          <Button kind="raised" compact icon="crop" label={t('crop')} onPress={openCrop} />
        </Notice>
      )}
    </>
  );
}

export function PictureButtons() {
  const t = useText();
  const failureText = useFailureText();
  const { denied, pictureProblem, preparing } = useDraft();
  // With large text, half the card is narrower than a word.
  const sideBySide = useWindowDimensions().fontScale < 1.3;
  return (
    <>
      <View className={`gap-2 ${sideBySide ? 'flex-row' : ''}`}>
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            disabled={preparing}
            onPress={() => void choosePicture(source)}
            outerStyle={sideBySide && { flex: 1 }}
            className="grow items-center justify-center gap-1 rounded-md bg-inset px-1 py-3"
          >
            <Icon name={icon} size={24} color="action-ink" />
            <Text variant="label" className="text-center">
              {t(`pick.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {pictureProblem && <Notice tone="red" message={failureText(pictureProblem)} />}
      {denied && (
        <Notice tone="amber" icon="lock-closed" message={t(`denied.${denied}`)}>
          <Button
            kind="raised"
            compact
            label={t('openSettings')}
            onPress={() => void Linking.openSettings()}
          />
          <Button kind="raised" compact label={t('useLink')} onPress={switchToLink} />
        </Notice>
      )}
    </>
  );
}
