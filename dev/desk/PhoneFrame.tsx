import { getPhoneUrl } from '../control/addresses';
import { stackPorts } from './control';

interface PhoneFrameProps {
  device: string;
  title: string;
  /** A new custom token reloads the phone, signed in. */
  token: string | undefined;
}

export function PhoneFrame({ device, title, token }: PhoneFrameProps) {
  return (
    <section className="phone">
      <h2>{title}</h2>
      <div className="phone-screen">
        <iframe
          key={token}
          title={title}
          src={getPhoneUrl(stackPorts, device, token)}
          allow="clipboard-read; clipboard-write"
        />
      </div>
    </section>
  );
}
