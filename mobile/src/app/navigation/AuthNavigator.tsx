import { DeletionToast } from '@/features/common/delete-account';
import { RoleChoiceScreen } from '@/features/common/sign-in/ui/RoleChoiceScreen';
import { SignInScreen } from '@/features/common/sign-in/ui/SignInScreen';
import { NavigationRoot } from './NavigationRoot';
import { Stack, STACK_OPTIONS } from './stack';

export function AuthNavigator({ step }: { step: 'SignIn' | 'RoleChoice' }) {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {step === 'SignIn' ? (
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        ) : (
          <Stack.Screen name="RoleChoice" getComponent={() => RoleChoiceScreen} />
        )}
      </Stack.Navigator>
      <DeletionToast />
    </NavigationRoot>
  );
}
