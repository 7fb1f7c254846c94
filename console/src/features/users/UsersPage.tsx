import { createTypedSchema } from '@camelbell/domain';
import { useNavigate, useParams } from 'react-router';
import * as v from 'valibot';
import { useApi } from '../../api/client';
import { queryClient } from '../../api/queries';
import { Form, useActionForm } from '../../form';
import { useTranslation } from '../../i18n';
import { Page } from '../../ui';
import { UserDetail } from './UserDetail';
import { readUserQuery } from './userQuery';

const searchFormSchema = v.object({ query: createTypedSchema(readUserQuery) });

export function UsersPage() {
  const { t } = useTranslation();
  const api = useApi();
  const navigate = useNavigate();
  const { userId } = useParams();
  const form = useActionForm({
    draftKey: 'findUser',
    defaultValues: { query: '' },
    schema: searchFormSchema,
    isReadOnly: true,
    async onSubmit(input) {
      // A failed search must not leave the previous user on screen, as if they were its result.
      if (userId) await navigate('/users');
      const result = await api.call('findUser', input);
      // The URL carries the user's id, which keeps phone numbers out of the browser's history.
      queryClient.setQueryData(['findUser', { query: result.user.id }], result);
      await navigate(`/users/${result.user.id}`, { replace: true });
    },
  });
  return (
    <Page title={t('users.title')}>
      <search className="card">
        <Form form={form} submitLabel={t('users.find')}>
          <form.Field name="query">
            {(field) => (
              <field.TextField
                label={t('users.query')}
                issueTexts={{ invalid: t('users.queryInvalid') }}
              />
            )}
          </form.Field>
        </Form>
      </search>
      {userId && <UserDetail key={userId} userId={userId} />}
    </Page>
  );
}
