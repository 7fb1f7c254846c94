/** The fields of a message on Firestore's Listen stream that start and stop a listener. */
interface ListenRequest {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

/** Returns the messages in the form body of a WebChannel POST. */
export function parseListenRequests(formBody: string): ListenRequest[] {
  return [...new URLSearchParams(formBody)]
    .filter(([name]) => /^req\d+___data__$/.test(name))
    .map(([, value]) => JSON.parse(value) as ListenRequest);
}
