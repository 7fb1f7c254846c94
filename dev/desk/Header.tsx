import { BELL } from '../../mobile/src/shared/ui/base/bellGeometry';
import { getConsoleUrl, getStandaloneAppUrl } from '../control/addresses';
import { stackPorts, useControlMutation } from './control';
import { ErrorMessage } from './Panel';

const RESET_QUESTION = 'Erase the server and both phones, and restore the sample data?';

function BellMark() {
  return (
    <svg aria-hidden width={32} height={32} viewBox={`0 0 ${BELL.size} ${BELL.size}`}>
      <rect width={BELL.size} height={BELL.size} rx={BELL.cornerRadius} fill="var(--brand)" />
      <g
        transform={BELL.swingTransform}
        fill="none"
        strokeWidth={BELL.strokeWidth}
        strokeLinecap="round"
      >
        <path d={BELL.loopPath} stroke="white" />
        <path d={BELL.bodyPath} fill="white" />
        <path d={BELL.clapperPath} fill="var(--accent)" />
        <path d={BELL.chimePath} stroke="var(--accent)" />
      </g>
    </svg>
  );
}

export function Header() {
  const reset = useControlMutation('resetData');

  function confirmReset() {
    if (confirm(RESET_QUESTION)) reset.mutate({});
  }

  return (
    <header className="row">
      <BellMark />
      <h1 className="grow">
        Camelbell <span>Dev desk</span>
      </h1>
      <ErrorMessage error={reset.error} />
      <a className="button" href={getStandaloneAppUrl(stackPorts)} target="_blank">
        App alone ↗
      </a>
      <a className="button" href={getConsoleUrl(stackPorts)} target="_blank">
        Support console ↗
      </a>
      <button className="danger" disabled={reset.isPending} onClick={confirmReset}>
        {reset.isPending ? 'Resetting…' : 'Reset'}
      </button>
    </header>
  );
}
