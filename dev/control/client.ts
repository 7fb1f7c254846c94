import type { StackPorts } from './addresses';
import { getLoopbackUrl } from './addresses';
import type { ControlCallName, ControlInput, ControlResult } from './contract';

export type ControlCaller = <Name extends ControlCallName>(
  name: Name,
  input: ControlInput<Name>,
) => Promise<ControlResult<Name>>;

export function createControlCaller(ports: StackPorts): ControlCaller {
  return async (name, input) => {
    const response = await fetch(`${getLoopbackUrl(ports.desk)}/control/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(input),
    });
    if (!response.ok) throw new Error(`${name} failed: ${await response.text()}`);
    return (await response.json()) as ControlResult<typeof name>;
  };
}
