import type { LoadSummary, Truck, TruckType } from '@camelbell/domain';
import { formatInteger, formatYuan } from '@camelbell/domain';
import type { TFunction } from 'i18next';
import { joinFacts } from './text';

function formatSignedYuan(amountCny: number): string {
  return `${amountCny > 0 ? '+' : ''}${formatYuan(amountCny)}`;
}

export function createQuantityFormatters(t: TFunction) {
  const formatKm = (distanceKm: number): string =>
    t('quantity.km', { value: formatInteger(Math.round(distanceKm)) });
  const formatTonnes = (weightT: number): string =>
    t('quantity.tonnes', { value: String(weightT) });
  const formatMetres = (lengthM: number): string =>
    t('quantity.metres', { value: String(lengthM) });
  const formatVolume = (volumeM3: number): string =>
    t('quantity.cubicMetres', { value: String(volumeM3) });
  const formatYuanPerKm = (rate: number): string =>
    t('quantity.yuanPerKm', { value: rate.toFixed(1) });
  const formatEstimate = (value: string): string => t('quantity.approximate', { value });

  function formatTruckBody(truckType: TruckType, lengthM: number | null): string {
    const typeName = t(`truckType.${truckType}`);
    if (lengthM === null) return typeName;
    return t('quantity.pair', { first: formatMetres(lengthM), second: typeName });
  }

  function formatTruck({ plate, truck_type, length_m, capacity_t }: Truck): string {
    return joinFacts(plate, formatTruckBody(truck_type, length_m), formatTonnes(capacity_t));
  }

  function formatCargoRequirements(load: LoadSummary): string {
    return joinFacts(
      formatTonnes(load.weight_t),
      load.volume_m3 !== null && formatVolume(load.volume_m3),
      formatTruckBody(load.truck_type, load.min_length_m),
    );
  }

  function formatCargo(load: LoadSummary): string {
    return joinFacts(load.cargo_name, formatCargoRequirements(load));
  }

  return {
    formatYuan,
    formatSignedYuan,
    formatYuanPerKm,
    formatKm,
    formatTonnes,
    formatMetres,
    formatVolume,
    formatEstimate,
    formatTruckBody,
    formatTruck,
    formatCargoRequirements,
    formatCargo,
  };
}
