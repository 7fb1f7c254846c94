import { SECOND_MS } from '@camelbell/domain';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Tone } from './Notice';
import { Notice } from './Notice';

const TOAST_DURATION_MS = 8 * SECOND_MS;

const useToastStore = create<{ toast: { text: string; tone: Tone } | null }>(() => ({
  toast: null,
}));

export function showToast(text: string, tone: Tone = 'success'): void {
  useToastStore.setState({ toast: { text, tone } });
}

export function ToastHost() {
  const { toast } = useToastStore();
  useEffect(() => {
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <div className="toast" aria-live="polite">
      {toast && <Notice tone={toast.tone}>{toast.text}</Notice>}
    </div>
  );
}
