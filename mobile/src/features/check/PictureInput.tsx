import { useWindowDimensions, View } from 'react-native';
import type { Picture } from '@/features/picture';
import { useFailureText } from '@/i18n';
import { Button, goBack, Icon, IconButton, Notice, Text, Touchable } from '@/ui';
import { AccessDenied } from './AccessDenied';
import { openCrop } from './crop';
import { choosePicture, setPicture, switchToLink, useDraft } from './draft';
import { PicturePreview } from './PicturePreview';
import { useText } from './strings';

const SOURCES = [
  { source: 'library', icon: 'image-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;

function takeCrop(picture: Picture) {
  setPicture(picture);
  goBack();
}

export function ChosenPicture({ picture, compact }: { picture: Picture; compact: boolean }) {
  const t = useText();
  const { parts, tooLong, cropped } = picture;
  const crop = () => tooLong && openCrop(tooLong, takeCrop);
  return (
    <>
      <View>
        <PicturePreview parts={parts} height={compact || tooLong ? 104 : 168} />
        <View className="absolute right-2 top-2">
          <IconButton
            label={t('removePicture')}
            icon="close"
            className="bg-card"
            onPress={() => setPicture(null)}
          />
        </View>
      </View>
      {!tooLong && parts.length > 1 && (
        <Text variant="caption" color="muted" className="text-center">
          {t('readWhole')}
        </Text>
      )}
      {cropped && <Button kind="plain" compact icon="crop" label={t('cropAgain')} onPress={crop} />}
      {tooLong && !cropped && (
        <Notice tone="amber" title={t('tooLongTitle')} message={t('tooLong')}>
          <Button kind="raised" compact icon="crop" label={t('crop')} onPress={crop} />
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
        <AccessDenied source={denied}>
          <Button kind="raised" compact label={t('useLink')} onPress={switchToLink} />
        </AccessDenied>
      )}
    </>
  );
}
