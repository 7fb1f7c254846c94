import type { ReactNode } from 'react';

interface TableProps {
  label: string;
  headers: string[];
  /** The rows. */
  children: ReactNode;
}

export function Table({ label, headers, children }: TableProps) {
  return (
    // Focusable, so that the keyboard can scroll a table that overflows.
    <div className="table-frame" role="group" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {headers.map((header) => (
              <th key={header} scope="col">
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
