import { getStackPorts } from '../../control/addresses';
import { createControlCaller } from '../../control/client';

/** Each `?device=` value is one phone, with its own sign-in and storage. */
export const deviceName = new URLSearchParams(location.search).get('device') ?? 'phone';

export const stackPorts = getStackPorts(Number(location.port));

export const callControl = createControlCaller(stackPorts);
