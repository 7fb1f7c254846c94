import { ROLES, type Role } from '@camelbell/domain';
import { useState } from 'react';
import { useCall } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { signOut } from '@/shared/session';
import { BottomBar, Button, ErrorNotice, Screen, Stack, Text, TopBar, Wordmark } from '@/shared/ui';
import { RoleOption } from './RoleOption';

/** The role's navigator replaces this screen when the user document gets its role. */
export function RoleChoiceScreen() {
  const { t } = useTranslation('signIn');
  const [selectedRole, setSelectedRole] = useState<Role | null>(null);
  const chooseRole = useCall('chooseRole');

  function submitRole(): void {
    if (selectedRole !== null) void chooseRole.send({ role: selectedRole });
  }

  const bottomBar = (
    <BottomBar>
      <Button
        label={selectedRole === null ? t('role.choose') : t(`role.${selectedRole}.submit`)}
        disabled={selectedRole === null || chooseRole.isOffline}
        loading={chooseRole.isPending}
        onPress={submitRole}
      />
    </BottomBar>
  );

  return (
    <Screen
      topBar={<TopBar leading={<Wordmark />} />}
      bottomBar={bottomBar}
      testID="role-choice-screen"
    >
      <Stack gap="sm" padding="xs">
        <Text role="heading" variant="price">
          {t('role.title')}
        </Text>
        <Text tone="secondary">{t('role.hint')}</Text>
      </Stack>
      <Stack role="radiogroup" aria-label={t('role.title')}>
        {ROLES.map((role) => (
          <RoleOption
            key={role}
            value={role}
            isSelected={role === selectedRole}
            onSelect={setSelectedRole}
          />
        ))}
      </Stack>
      <ErrorNotice message={chooseRole.errorMessage} />
      <Button
        variant="ghost"
        size="small"
        label={t('role.changePhone')}
        onPress={() => void signOut()}
      />
    </Screen>
  );
}
