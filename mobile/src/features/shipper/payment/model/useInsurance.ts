import type { Order } from '@camelbell/domain';
import { useState } from 'react';
import { useCall } from '@/shared/api';

export type Insurance = ReturnType<typeof useInsurance>;

export function useInsurance(order: Order) {
  const { send, reset, isPending, errorMessage } = useCall('setOrderInsurance');
  const [isEditing, setIsEditing] = useState(false);
  const [removedValueCny, setRemovedValueCny] = useState<number | null>(null);

  async function saveCargoValue(cargoValueCny: number | null): Promise<void> {
    const outcome = await send({ order_id: order.id, cargo_value_cny: cargoValueCny });
    if (outcome.ok) setIsEditing(false);
  }

  function startEditing(): void {
    reset();
    setIsEditing(true);
  }

  function setInsured(isInsured: boolean): void {
    if (isInsured) return startEditing();
    setRemovedValueCny(order.cargo_value_cny);
    void saveCargoValue(null);
  }

  return {
    suggestedValueCny: order.cargo_value_cny ?? removedValueCny,
    isEditing,
    isPending,
    errorMessage,
    setInsured,
    startEditing,
    stopEditing: () => setIsEditing(false),
    saveCargoValue,
  };
}
