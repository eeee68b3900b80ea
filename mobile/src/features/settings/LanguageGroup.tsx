import { Language } from '@contract';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { chooseLanguage, useLanguageChoice, type LanguageChoice } from '@/i18n';
import { Icon, Row, RowGroup, Sheet, Text } from '@/ui';
import { useText } from './strings';

/** Each in its own tongue, so that it can be found from any of the others. */
const NAMES: Record<Language, string> = { en: 'English', es: 'Español', de: 'Deutsch', fr: 'Français' };
const CHOICES: LanguageChoice[] = ['device', ...Language.options];

export function LanguageGroup() {
  const t = useText();
  const chosen = useLanguageChoice();
  const [open, setOpen] = useState(false);
  const nameOf = (choice: LanguageChoice) => (choice === 'device' ? t('deviceLanguage') : NAMES[choice]);
  const choose = (choice: LanguageChoice) => {
    chooseLanguage(choice);
    setOpen(false);
  };

  return (
    <View>
      <RowGroup caption={t('quotesStay')}>
        <Row
          icon="language-outline"
          label={t('language')}
          detail={nameOf(chosen)}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet open={open} title={t('language')} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t('language')}>
          {CHOICES.map((choice) => (
            <Pressable
              key={choice}
              role="radio"
              aria-checked={choice === chosen}
              onPress={() => choose(choice)}
              className={`min-h-control flex-row items-center rounded-md px-4 py-2 ${choice === chosen ? 'bg-action-tint' : 'active:bg-inset'}`}
            >
              <Text className="flex-1">{nameOf(choice)}</Text>
              {choice === chosen && <Icon name="checkmark" color="action-ink" />}
            </Pressable>
          ))}
        </View>
      </Sheet>
    </View>
  );
}
