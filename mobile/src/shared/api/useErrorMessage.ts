import { useFormat } from '../format';
import { useIssueText, useTranslation } from '../i18n';
import { toApiError } from './apiError';
import { describeRefusal } from './describeRefusal';

/** Returns a function that translates any error of a call or a read into the app's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  const getIssueText = useIssueText();
  const { formatCity } = useFormat();

  return (error) => {
    const { kind, refusal, isOutcomeUnknown } = toApiError(error);
    if (refusal !== null) return describeRefusal(refusal, { t, getIssueText, formatCity });
    if (kind === 'offline') return t('offline');
    return t(isOutcomeUnknown ? 'outcomeUnknown' : 'unreachable');
  };
}
