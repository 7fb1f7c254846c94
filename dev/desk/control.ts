import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { getStackPorts } from '../control/addresses';
import { createControlCaller } from '../control/client';
import type { ControlCallName, ControlInput } from '../control/contract';

export const stackPorts = getStackPorts(Number(location.port));
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});
const callControl = createControlCaller(stackPorts);

/** Refetches after every event from the runner. */
export function useControlQuery<Name extends ControlCallName>(
  name: Name,
  input: ControlInput<Name>,
) {
  return useQuery({ queryKey: [name, input], queryFn: () => callControl(name, input) }).data;
}

export function useControlMutation<Name extends ControlCallName>(name: Name) {
  return useMutation({ mutationFn: (input: ControlInput<Name>) => callControl(name, input) });
}
