import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInScreen } from '@/screens/auth/SignInScreen';
import { VerifyCodeScreen } from '@/screens/auth/VerifyCodeScreen';

import { NavigationRoot } from './NavigationRoot';
import { Stack, STACK_OPTIONS } from './stack';

export function SignInNavigator(): ReactNode {
  const { t } = useTranslation();

  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ ...STACK_OPTIONS, title: t('app.name') }}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
