import type { ReactNode } from 'react';

interface CardProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({ title, accessory, children }: CardProps) {
  return (
    <section className="card stack" aria-label={title}>
      <div className="row row-spread">
        <h2>{title}</h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}
