import { Pressable } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Button, Card, Icon, ListGroup, ListRow, Row, Spinner, Stack, Text } from '@/shared/ui';
import type { Replacement } from '../lib/draft';
import type { LoadForm } from '../model/useLoadForm';
import { usePasteToFill } from '../model/usePasteToFill';

interface PasteBoxProps {
  loadForm: LoadForm;
  /** The text that the form was last filled from. */
  parsedText: string;
  onFill: (replacement: Replacement) => void;
}

/** One button, which becomes an editable field if the clipboard or its text cannot be read. */
export function PasteBox({ loadForm, parsedText, onFill }: PasteBoxProps) {
  const { t } = useTranslation('postLoad');
  const styles = useStyles();
  const { form, values } = loadForm;
  const { isPending, errorMessage, loadTexts, fillFromText, fillFromClipboard, fillFromField } =
    usePasteToFill(loadForm, onFill);
  const hasUnparsedText = values.pasted_text !== '' && values.pasted_text !== parsedText;

  if (errorMessage !== null || hasUnparsedText) {
    return (
      <Card>
        <form.AppField name="pasted_text">
          {(field) => (
            <field.TextField
              multiline
              label={t('paste.label')}
              placeholder={t('paste.example')}
              error={errorMessage}
            />
          )}
        </form.AppField>
        <Row>
          <Button
            flex
            size="small"
            variant="outline"
            icon="clipboard-outline"
            label={t('paste.again')}
            disabled={isPending}
            onPress={() => void fillFromClipboard()}
          />
          <Button
            flex
            size="small"
            variant="secondary"
            label={t('paste.fill')}
            loading={isPending}
            disabled={values.pasted_text.trim() === ''}
            onPress={() => void fillFromField()}
          />
        </Row>
        {loadTexts.length > 0 && (
          <ListGroup title={t('paste.chooseLoad')}>
            {loadTexts.map((text, index) => (
              <ListRow key={index} title={text} onPress={() => void fillFromText(text)} />
            ))}
          </ListGroup>
        )}
      </Card>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isPending}
      onPress={() => void fillFromClipboard()}
      style={({ pressed }) => [styles.box, pressed && styles.pressed]}
    >
      {isPending ? <Spinner /> : <Icon name="clipboard-outline" tone="brand" />}
      <Stack flex gap="xxs">
        <Text variant="title" tone="brand">
          {t(values.pasted_text === '' ? 'paste.title' : 'paste.another')}
        </Text>
        <Text variant="meta" tone="onTint" numberOfLines={6}>
          {values.pasted_text.trim() || t('paste.hint')}
        </Text>
      </Stack>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacity, radii, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brandText,
    borderRadius: radii.card,
    backgroundColor: colors.brandSoft,
  },
  pressed: { opacity: opacity.pressed },
}));
