export interface Needs {
  passengers: number;
  /** Skis, boards or bikes: anything that goes on a rack. */
  skis: boolean;
  wheelchair: boolean;
}

export interface CabEquipment {
  /** Passenger seats. */
  seats: number;
  hasSkiRack: boolean;
  hasRamp: boolean;
}

export function cabFits(cab: CabEquipment, needs: Needs): boolean {
  return (
    cab.seats >= needs.passengers &&
    (cab.hasSkiRack || !needs.skis) &&
    (cab.hasRamp || !needs.wheelchair)
  );
}
