import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/i18n';
import { tokens } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { route: 'index', label: 'check', icon: 'search' },
  { route: 'history', label: 'history', icon: 'time' },
  { route: 'settings', label: 'settings', icon: 'settings' },
] as const;

const useDockBottom = () => Math.max(useSafeAreaInsets().bottom, tokens.space[4]);

/** The space that content leaves free, so that its end scrolls clear of the dock. */
export const useDockClearance = () => useDockBottom() + tokens.size.dock + tokens.space[4];

function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}

export function Dock({ state, navigation }: BottomTabBarProps) {
  const t = useCommonText();
  const bottom = useDockBottom();
  if (useKeyboardOpen()) return null;

  return (
    <View
      role="navigation"
      className="absolute inset-x-4 items-center"
      style={{ bottom, pointerEvents: 'box-none' }}
    >
      <View
        role="tablist"
        className="h-dock w-full max-w-[400px] flex-row items-center rounded-full border border-grey-tint bg-card px-[6px]"
        style={{ boxShadow: tokens.shadow.floating }}
      >
        {TABS.map(({ route, label, icon }) => {
          const active = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={t(label)}
              aria-selected={active}
              onPress={() => navigation.navigate(route)}
              outerStyle={{ flex: active ? 2.4 : 1 }}
              className={`h-touch flex-row items-center justify-center gap-2 rounded-full ${active ? 'bg-action-tint' : ''}`}
            >
              <Icon
                name={active ? icon : `${icon}-outline`}
                size={22}
                color={active ? 'action-ink' : 'muted'}
              />
              {active && (
                <Text
                  variant="label"
                  color="action-ink"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  className="shrink"
                >
                  {t(label)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
