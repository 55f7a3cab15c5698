import type { Vehicle } from '@resort-taxi/domain/contract/trip.ts';

export interface SeededPerson {
  email: string;
  name: string;
}

export interface SeededDriver extends SeededPerson {
  vehicle: Vehicle;
}

const sedan = { seats: 4, hasSkiRack: false, hasRamp: false };
const skiVan = { seats: 6, hasSkiRack: true, hasRamp: false };
const rampVan = { seats: 4, hasSkiRack: false, hasRamp: true };

function driver(
  mailbox: string,
  name: string,
  [cabNumber, vehicleColour, vehicleMake, plate]: [number, string, string, string],
  equipment: typeof sedan,
): SeededDriver {
  const vehicle = { cabNumber, vehicleColour, vehicleMake, plate, ...equipment };
  return { email: `${mailbox}@example.com`, name, vehicle };
}

/** The accounts that people sign in to. */
export const accounts = {
  agent: { email: 'agent@example.com', name: 'Morgan Lee' },
  rider: { email: 'rider@example.com', name: 'Riley Chen' },
  driver1: driver('driver1', 'Sam Kowalski', [1, 'Silver', 'Toyota Camry', 'WT1 04A'], sedan),
  driver2: driver('driver2', 'Priya Nair', [2, 'White', 'Toyota Sienna', 'WT2 17B'], skiVan),
  driver3: driver('driver3', 'Luc Gagnon', [3, 'Blue', 'Dodge Caravan', 'WT3 52C'], rampVan),
  pending: driver('pending', 'Noah Fraser', [4, 'Grey', 'Subaru Outback', 'WT4 88D'], sedan),
};

/** The drivers of the simulated cabs, each with the bundled places that it idles between. */
export const simulatedDrivers: (SeededDriver & { idleRoute: [string, string] })[] = [
  {
    ...driver('cab11', 'Maya Ito', [11, 'White', 'Toyota Sienna', 'RT5 11K'], skiVan),
    idleRoute: ['Village Gondola', 'Olympic Plaza'],
  },
  {
    ...driver('cab12', 'Tom Walsh', [12, 'Black', 'Toyota RAV4', 'RT6 12L'], sedan),
    idleRoute: ['Olympic Plaza', 'Nesters Mall'],
  },
  {
    ...driver('cab14', 'Amrit Gill', [14, 'Silver', 'Toyota Sienna', 'RT7 14M'], rampVan),
    idleRoute: ['Alta Vista', 'Village Gondola'],
  },
  {
    ...driver('cab15', 'Chloé Roy', [15, 'White', 'Kia Carnival', 'RT8 15N'], skiVan),
    idleRoute: ['Creekside Gondola', 'Alta Vista'],
  },
  {
    ...driver('cab16', 'Ben Okafor', [16, 'Blue', 'Subaru Forester', 'RT9 16P'], sedan),
    idleRoute: ['Nesters Mall', 'Meadow Park Sports Centre'],
  },
];
