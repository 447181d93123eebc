import { type ReactNode, useLayoutEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { THEMES } from '@/config/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { resolveLanguage, type Settings } from '@/domain/settings';
import { i18n } from '@/lang';

type PreferenceProviderProps = Pick<Settings, 'appearance' | 'language'> & { children: ReactNode };

/** Applies the theme and the language. */
export function PreferenceProvider({ appearance, language, children }: PreferenceProviderProps) {
  const { localeProvider, systemAppearance } = useAdapters();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? colorScheme : appearance];

  useLayoutEffect(() => systemAppearance.setAppearance(appearance), [appearance, systemAppearance]);

  useLayoutEffect(() => {
    i18n.changeLanguage(resolveLanguage(language, localeProvider.getDeviceLocale().languageCodes));
  }, [language, localeProvider]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
