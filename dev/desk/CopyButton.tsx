import { useState } from 'react';

const CONFIRMATION_DURATION_MS = 1000;

export function CopyButton({ value }: { value: string }) {
  const [isCopied, setIsCopied] = useState(false);

  async function copyValue() {
    await navigator.clipboard.writeText(value);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
  }

  return (
    <button className="value" title="Copy" data-copied={isCopied} onClick={() => void copyValue()}>
      {value}
    </button>
  );
}
