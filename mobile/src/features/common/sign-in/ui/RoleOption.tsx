import type { Role } from '@camelbell/domain';
import { Pressable } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { useTheme } from '@/shared/theme';
import { Avatar, Card, Icon, Row, Stack, Text, type IconName } from '@/shared/ui';

const ROLE_ICONS: Record<Role, IconName> = { shipper: 'cube', driver: 'truck' };

interface RoleOptionProps {
  value: Role;
  isSelected: boolean;
  onSelect: (role: Role) => void;
}

export function RoleOption({ value, isSelected, onSelect }: RoleOptionProps) {
  const { t } = useTranslation('signIn');
  const { opacity } = useTheme();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`role.${value}.name`)}
      accessibilityHint={t(`role.${value}.description`)}
      onPress={() => onSelect(value)}
      style={({ pressed }) => pressed && { opacity: opacity.pressed }}
    >
      <Card highlighted={isSelected} padding="xl">
        <Row gap="lg">
          <Avatar icon={ROLE_ICONS[value]} size="lg" tone={isSelected ? 'brand' : 'neutral'} />
          <Stack flex gap="xs">
            <Text variant="section">{t(`role.${value}.name`)}</Text>
            <Text variant="meta" tone="secondary">
              {t(`role.${value}.description`)}
            </Text>
          </Stack>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isSelected ? 'brand' : 'secondary'}
          />
        </Row>
      </Card>
    </Pressable>
  );
}
