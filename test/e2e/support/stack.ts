import { DEFAULT_PORTS, getStackPorts } from '../../../dev/control/addresses';
import { createControlCaller } from '../../../dev/control/client';

/** CAMELBELL_DESK_URL names a running stack to use instead of starting one. */
const runningDeskUrl = process.env.CAMELBELL_DESK_URL;

export const usesRunningStack = runningDeskUrl !== undefined;

export const stackPorts = getStackPorts(
  Number(
    runningDeskUrl
      ? new URL(runningDeskUrl).port
      : (process.env.CAMELBELL_PORT ?? DEFAULT_PORTS.testStack),
  ),
);

export const callControl = createControlCaller(stackPorts);
