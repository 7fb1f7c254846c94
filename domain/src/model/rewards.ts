export interface PointsEntry {
  id: string;
  user_id: string;
  delta: number;
  reason: 'order_completed' | 'gift_redeemed';
  /** The order and its driver, if `reason` is `order_completed`. */
  order_id: string | null;
  driver_id: string | null;
  created_at: number;
}

export interface Gift {
  id: string;
  name: string;
  name_en: string;
  points_cost: number;
  stock: number;
}

export interface Redemption {
  id: string;
  user_id: string;
  gift_id: string;
  gift_name: string;
  gift_name_en: string;
  points: number;
  shipping_address: string;
  status: 'requested' | 'shipped';
  created_at: number;
}
