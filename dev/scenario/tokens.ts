/** Returns one claim of a JWT without verifying it. An ID token has `sub`, a custom token `uid`. */
export function readTokenClaim(token: string, claim: 'sub' | 'uid'): string {
  const [, payload = ''] = token.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString()) as Record<
    typeof claim,
    string
  >;
  return claims[claim];
}
