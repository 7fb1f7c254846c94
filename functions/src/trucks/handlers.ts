import { clearAvailability, publishAvailability } from './availability';
import { addFamiliarTruck, removeFamiliarTruck, setFamiliarTruckNote } from './familiarTrucks';
import { listMatchingTrucks } from './matching';

export const truckHandlers = [
  publishAvailability,
  clearAvailability,
  listMatchingTrucks,
  addFamiliarTruck,
  setFamiliarTruckNote,
  removeFamiliarTruck,
];
