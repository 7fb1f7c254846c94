import { SECOND_MS } from '@camelbell/domain';
import * as v from 'valibot';
import { queryClient } from '@/shared/api/queryClient';
import { getSessionUserId, useSessionStore } from '@/shared/session/sessionStore';
import { findSignedInUser } from './signedInUser';

const BANNER_DURATION_MS = 15 * SECOND_MS;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 9999; padding: 12px 16px;
  border-radius: 16px; background: #0f172a; color: #fff; font: 14px/20px system-ui, sans-serif;
  box-shadow: 0 8px 24px #0004; pointer-events: none`;

const codeRequestSchema = v.object({ phone: v.string() });

/** A signed-out phone has the number for which it last requested a code. */
let requestedPhone: string | undefined;
let banner: HTMLElement | undefined;

/** Follows the sign-in flow, to learn this phone's number and to remove a used code's banner. */
export function watchSignIn(): void {
  queryClient.getMutationCache().subscribe(({ mutation }) => {
    const input: unknown = mutation?.state.variables;
    if (v.is(codeRequestSchema, input)) requestedPhone = input.phone;
  });
  useSessionStore.subscribe(() => banner?.remove());
}

function getOwnPhone(): string | undefined {
  return getSessionUserId() === null ? requestedPhone : findSignedInUser()?.phone;
}

/** Shows an SMS sent to this phone. Inside the desk, the desk's inbox shows it. */
export function showIncomingSms({ phone, text }: { phone: string; text: string }): void {
  const isInsideDesk = window.parent !== window;
  if (isInsideDesk || phone !== getOwnPhone()) return;
  const element = document.createElement('div');
  element.role = 'status';
  element.ariaLabel = 'Incoming SMS';
  element.style.cssText = BANNER_STYLE;
  element.textContent = text;
  banner?.remove();
  banner = document.body.appendChild(element);
  setTimeout(() => element.remove(), BANNER_DURATION_MS);
}
