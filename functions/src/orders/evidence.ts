import {
  canAddOrderPhoto,
  maskPhones,
  MAX_PHOTOS_PER_PARTY,
  RefusalError,
} from '@camelbell/domain';
import { defineHandler, defineTransaction } from '../platform/handler';
import { photos, savePhoto } from '../platform/photos';
import { assertBelowLimit } from '../platform/rateLimit';
import { createStateRefusal, getOwnCurrentOrder, listOrderRefs } from './steps';
import { updateOrder } from './store';

export const respondToDispute = defineTransaction('respondToDispute', {
  listRefs: listOrderRefs,
  async run({ order_id, text }, { tx, user, now }) {
    const order = await getOwnCurrentOrder(tx, user, order_id, now);
    if (order.status !== 'disputed' || !order.dispute) throw createStateRefusal(order);
    const responses = { ...order.dispute.responses, [user.role]: maskPhones(text) };
    await updateOrder(tx, order, { dispute: { ...order.dispute, responses } }, now);
    return null;
  },
});

export const addOrderPhoto = defineTransaction('addOrderPhoto', {
  listRefs: listOrderRefs,
  async run(input, { tx, user, now }) {
    const order = await getOwnCurrentOrder(tx, user, input.order_id, now);
    if (!canAddOrderPhoto(order, user.role, input.kind)) throw createStateRefusal(order);
    const ownPhotos = order.photos.filter(
      ({ by, kind }) => by === user.role && kind === input.kind,
    );
    assertBelowLimit('order_photos', ownPhotos.length, MAX_PHOTOS_PER_PARTY);

    const photo = { id: input.request_id, kind: input.kind, by: user.role, added_at: now };
    savePhoto(tx, photo.id, input.photo, {
      owner_id: user.id,
      viewer_ids: [order.shipper_id, order.driver_id],
    });
    await updateOrder(tx, order, { photos: [...order.photos, photo] }, now);
    return null;
  },
});

export const getOrderPhoto = defineHandler('getOrderPhoto', async ({ photo_id }, { db, user }) => {
  const photo = await db.get(db.doc(photos, photo_id));
  if (!photo?.viewer_ids.includes(user.id)) throw new RefusalError({ code: 'not_found' });
  return { photo: photo.jpeg.toString('base64') };
});
