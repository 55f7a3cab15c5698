import { metresBetween, type LatLng } from '../geo.ts';
import { cabFits, type CabEquipment, type Needs } from '../needs.ts';

export interface WaitingTrip {
  id: string;
  pickup: LatLng;
  needs: Needs;
  /** When the rider first asked, in milliseconds; a continued search keeps it. */
  waitingSince: number;
  /** Drivers who declined this trip or let its offer lapse. */
  passedBy: readonly string[];
  /** An agent's choice of cab, which is offered the trip first and at any distance. */
  chosenDriverId: string | null;
}

export interface FreeCab extends CabEquipment {
  driverId: string;
  position: LatLng;
}

export interface DispatchRound {
  now: number;
  waiting: readonly WaitingTrip[];
  cabs: readonly FreeCab[];
  matchRadiusKm: number;
}

export interface Assignment {
  tripId: string;
  driverId: string;
}

/** Decides which cab is offered which trip. Each appears at most once. */
export function assignCabs({ waiting, cabs, matchRadiusKm }: DispatchRound): Assignment[] {
  const free = new Set(cabs);
  return [...waiting]
    .sort((a, b) => a.waitingSince - b.waitingSince)
    .flatMap((trip) => {
      const [nearest] = [...free]
        .filter((cab) => cabFits(cab, trip.needs) && !trip.passedBy.includes(cab.driverId))
        .map((cab) => ({
          cab,
          metres:
            cab.driverId === trip.chosenDriverId ? -1 : metresBetween(cab.position, trip.pickup),
        }))
        .filter(({ metres }) => metres <= matchRadiusKm * 1000)
        .sort((a, b) => a.metres - b.metres);
      if (!nearest) return [];
      free.delete(nearest.cab);
      return [{ tripId: trip.id, driverId: nearest.cab.driverId }];
    });
}
