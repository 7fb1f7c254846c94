import { toInputIssue } from '@camelbell/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates an issue code, as found in a schema's issue message. */
export function useIssueText(): (issueCode: string) => string {
  const { t } = useTranslation('issues');
  return (issueCode) => t(toInputIssue(issueCode));
}
