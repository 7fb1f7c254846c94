import type { Coordinates } from '@camelbell/domain';
import gcoord from 'gcoord';
import type { LatLng } from 'react-native-maps';

/** Mainland street maps use GCJ-02, which is hundreds of metres from the app's WGS-84. */

export function toGcj02({ lat, lng }: Coordinates): LatLng {
  const [longitude, latitude] = gcoord.transform([lng, lat], gcoord.WGS84, gcoord.GCJ02);
  return { latitude, longitude };
}

export function fromGcj02({ latitude, longitude }: LatLng): Coordinates {
  const [lng, lat] = gcoord.transform([longitude, latitude], gcoord.GCJ02, gcoord.WGS84);
  return { lat, lng };
}
