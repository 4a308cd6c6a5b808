import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/profile/use-profile';
import { DogStepScreen } from '@/screens/onboarding/DogStepScreen';
import { LocationStepScreen } from '@/screens/onboarding/LocationStepScreen';
import { OwnerStepScreen } from '@/screens/onboarding/OwnerStepScreen';

import { NavigationRoot } from './NavigationRoot';
import { Stack, STACK_OPTIONS } from './stack';

export function OnboardingNavigator(): ReactNode {
  const { t } = useTranslation();
  const { dogs } = useProfile();

  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {dogs.length === 0 ? (
          <>
            <Stack.Screen
              name="OwnerStep"
              component={OwnerStepScreen}
              options={{ title: t('common.you') }}
            />
            <Stack.Screen
              name="DogStep"
              component={DogStepScreen}
              options={{ title: t('onboarding.yourDog') }}
            />
          </>
        ) : (
          <Stack.Screen
            name="LocationStep"
            component={LocationStepScreen}
            options={{ title: t('permissions.names.location') }}
          />
        )}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
