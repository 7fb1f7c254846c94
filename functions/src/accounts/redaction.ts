import type {
  Coordinates,
  Load,
  LoadDetails,
  LoadSummary,
  Order,
  Place,
  Role,
  Thread,
} from '@camelbell/domain';
import { decodePolyline, encodePolyline } from '@camelbell/domain';
import { roundCoordinates } from '../places';

/** Copies of shared documents without one party's personal data. Each function is idempotent. */

/** Rounds to 0.1°, about 10 km, because a map pin identifies an address. */
function redactCoordinates(point: Coordinates): Coordinates {
  return roundCoordinates(point, 1);
}

function redactPlace(place: Place): Place {
  return { ...place, ...redactCoordinates(place), address: '', pinned: false };
}

function redactStops<Summary extends LoadSummary>(load: Summary): Summary {
  return { ...load, origin: redactPlace(load.origin), dest: redactPlace(load.dest) };
}

function redactLoadDetails<Details extends LoadDetails>(load: Details): Details {
  const routePath = decodePolyline(load.route_polyline).map(redactCoordinates);
  return { ...redactStops(load), notes: '', route_polyline: encodePolyline(routePath) };
}

/** Removes `role`'s name from a shared document, with her addresses or his plate. */
function redactParty<Document extends Thread | Order>(document: Document, role: Role): Document {
  const nameless = { ...document, [role]: { ...document[role], surname: '' } };
  return role === 'shipper'
    ? { ...nameless, load: redactStops(document.load) }
    : { ...nameless, truck: { ...document.truck, plate: '' } };
}

export function isPartyRedacted(thread: Thread, role: Role): boolean {
  return thread[role].surname === '';
}

export function redactLoad(load: Load): Load {
  return { ...redactLoadDetails(load), shipper: { ...load.shipper, surname: '' } };
}

export function redactThread(thread: Thread, role: Role): Thread {
  const { offer } = thread;
  return {
    ...redactParty(thread, role),
    offer: offer?.from_role === role ? { ...offer, message: null } : offer,
  };
}

export function redactOrder(order: Order, role: Role): Order {
  const { dispute } = order;
  return {
    ...redactParty(order, role),
    load: role === 'shipper' ? redactLoadDetails(order.load) : order.load,
    photos: order.photos.filter(({ by }) => by !== role),
    timeline: order.timeline.map((entry) =>
      entry.by === role ? { ...entry, position: null } : entry,
    ),
    dispute: dispute && {
      ...dispute,
      reason: dispute.opened_by === role ? '' : dispute.reason,
      responses: { ...dispute.responses, [role]: null },
    },
  };
}
