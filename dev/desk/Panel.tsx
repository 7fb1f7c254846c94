import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  /** Shown to the right of the title. */
  accessory?: ReactNode;
  /** Takes the column's remaining height and scrolls. */
  fillsColumn?: boolean;
  error?: Error | null;
  children: ReactNode;
}

export function ErrorMessage({ error }: { error?: Error | null }) {
  return error ? <p role="alert">{error.message}</p> : null;
}

export function Panel({ title, accessory, fillsColumn, error, children }: PanelProps) {
  return (
    <section aria-label={title} className={fillsColumn ? 'panel fills-column' : 'panel'}>
      <div className="row">
        <h2 className="grow">{title}</h2>
        {accessory}
      </div>
      <ErrorMessage error={error} />
      {children}
    </section>
  );
}
