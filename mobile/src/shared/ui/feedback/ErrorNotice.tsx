import { Notice } from './Notice';

/** Renders nothing while `message` is null. */
export function ErrorNotice({ message }: { message: string | null }) {
  return message === null ? null : <Notice tone="danger" message={message} />;
}
