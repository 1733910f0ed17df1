import { NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useState, type ReactNode } from 'react';
import type { RootRoutes, ScreenDefinition } from '../shared/navigation/routes';
import { fontFamilies, useColors } from '../shared/ui';
import { IsDarkContext } from '../shared/ui/theme';

const Stack = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme(): Theme {
  const { link, background, card, foreground, border, dangerFill } = useColors();
  const createFont = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });
  return {
    dark: useContext(IsDarkContext),
    colors: { primary: link, background, card, text: foreground, border, notification: dangerFill },
    fonts: {
      regular: createFont(fontFamilies.normal),
      medium: createFont(fontFamilies.medium),
      bold: createFont(fontFamilies.semibold),
      heavy: createFont(fontFamilies.bold),
    },
  };
}

interface StackNavigationProps {
  /** The first screen is the initial one. */
  screens: ScreenDefinition[];
  /** Components without a screen that need navigation. They mount once the stack is ready. */
  children?: ReactNode;
}

export function StackNavigation({ screens, children }: StackNavigationProps) {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait' }}>
        {screens.map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
