import { Panel } from './Panel';
import { ValueRow, type ValueRowProps } from './ValueRow';

/** Amounts on a tinted panel. Renders nothing for an empty `rows`. */
export function ValuePanel({ rows }: { rows: ValueRowProps[] }) {
  if (rows.length === 0) return null;
  return (
    <Panel padding="lg">
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Panel>
  );
}
