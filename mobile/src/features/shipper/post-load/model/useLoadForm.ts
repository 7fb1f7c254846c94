import type { LoadingWindow } from '@camelbell/domain';
import { useStore } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { getNow, useNow } from '@/shared/api';
import { useIsAfterFirstFrame } from '@/shared/hooks';
import { useAppForm } from '@/shared/ui';
import type { LoadFormValues } from '../lib/formValues';
import { findFormIssues, groupIssueFields, parseLoadInput } from '../lib/validation';
import { useRouteEstimate } from './useRouteEstimate';

/** @param savedWindow the window of the load being edited. */
export function useLoadForm(initialValues: LoadFormValues, savedWindow?: LoadingWindow) {
  const [defaultValues] = useState(initialValues);
  const now = useNow();

  function validateValues({ value }: { value: LoadFormValues }) {
    const fields = findFormIssues(value, getNow(), savedWindow);
    return Object.keys(fields).length > 0 ? { fields } : undefined;
  }

  const form = useAppForm({ defaultValues, validators: { onChange: validateValues } });
  const values = useStore(form.store, (state) => state.values);

  // Validates once the deferred fields are mounted, and as time passes, which can end the window.
  const isAfterFirstFrame = useIsAfterFirstFrame();
  useEffect(() => {
    if (isAfterFirstFrame) void form.validateField('window', 'change');
  }, [form, isAfterFirstFrame, now]);

  function replaceValues(nextValues: LoadFormValues): void {
    form.reset(nextValues, { keepDefaultValues: true });
    void form.validateField('window', 'change');
  }

  /** Returns the call's input, or null after showing the issues. */
  function validateInput() {
    void form.validateField('window', 'change');
    const value = form.state.values;
    return validateValues({ value }) ? null : parseLoadInput(value);
  }

  const route = useRouteEstimate(values.origin.place, values.dest.place);
  const { missingFields, invalidFields } = groupIssueFields(
    findFormIssues(values, now, savedWindow),
  );

  return {
    form,
    values,
    now,
    route,
    isRouteRefused: route?.error?.kind === 'refusal',
    missingFields,
    invalidFields,
    replaceValues,
    validateInput,
  };
}

export type LoadForm = ReturnType<typeof useLoadForm>;
