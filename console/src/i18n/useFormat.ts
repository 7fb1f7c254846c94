import type { Coordinates, Truck } from '@camelbell/domain';
import { createPlaceFormatters } from '@camelbell/domain';
import { useLanguage, useTranslation } from '.';
import { joinFacts } from './joinFacts';

export function useFormat() {
  const { t } = useTranslation();

  /** `phone` is E.164, or empty after account deletion. */
  function formatPhone(phone: string): string {
    return phone.replace(/^\+86(\d{3})(\d{4})(\d{4})$/, '$1 $2 $3');
  }

  function formatUserName(user: { legal_name: string | null; phone: string }): string {
    if (user.phone === '') return t('formats.party.deleted');
    return user.legal_name ?? formatPhone(user.phone);
  }

  function formatTruck(truck: Truck): string {
    return joinFacts(
      truck.plate,
      t(`enums.truckType.${truck.truck_type}`),
      t('formats.quantity.metres', { value: truck.length_m }),
      t('formats.quantity.tonnes', { value: truck.capacity_t }),
    );
  }

  function formatKm(distanceKm: number): string {
    return t('formats.quantity.km', {
      value: distanceKm.toLocaleString('en', { maximumFractionDigits: 1 }),
    });
  }

  function formatCoordinates({ lat, lng }: Coordinates): string {
    return `${lat.toFixed(5)},\u00A0${lng.toFixed(5)}`;
  }

  return {
    ...createPlaceFormatters(useLanguage()),
    formatPhone,
    formatUserName,
    formatTruck,
    formatKm,
    formatCoordinates,
  };
}
