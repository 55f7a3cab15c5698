import type { CSSProperties, ReactNode } from 'react';
import type { MapPin } from '../map-props.ts';
import { centred } from '../marks/anchor.tsx';
import { CarBody, carSize } from '../marks/car-body.tsx';
import { PinBody, pinSizes } from '../marks/pin-body.tsx';
import { Surround } from '../marks/surround.tsx';
import { TURN_MS, type MovingCar } from '../moving-cars.ts';

interface MarkProps {
  mark: MovingCar | MapPin;
  animates: boolean;
  /** Pointer only: marks overlap, so keyboard users choose from the list beside the map. */
  onPress?: (id: string) => void;
}

const pressable: CSSProperties = {
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
  pointerEvents: 'auto',
};

/** A car or pin, drawn around the top left corner of its parent. */
export function Mark({ mark, animates, onPress }: MarkProps): ReactNode {
  const { id, label, at } = mark;
  const isPin = 'kind' in mark;
  const body = isPin ? (
    <PinBody kind={mark.kind} />
  ) : (
    <CarBody tone={mark.tone} size={carSize(mark)} />
  );
  const style = isPin ? pinStyle(mark) : carStyle(mark, animates);

  return (
    <div style={{ pointerEvents: 'none' }}>
      <Surround mark={mark} animates={animates} />
      <div
        aria-label={label}
        data-lat={at.lat}
        data-lng={at.lng}
        title={onPress && isPin ? label : undefined}
        role="img"
        aria-hidden={!label}
        style={{ ...style, ...(onPress && pressable) }}
        onClick={onPress && (() => onPress(id))}
      >
        {body}
      </div>
    </div>
  );
}

function pinStyle({ kind, onDragEnd }: MapPin): CSSProperties {
  return {
    ...centred(pinSizes[kind]),
    ...(onDragEnd && { pointerEvents: 'auto', cursor: 'move' }),
  };
}

function carStyle(car: MovingCar, animates: boolean): CSSProperties {
  return {
    ...centred(carSize(car)),
    transform: `rotate(${car.rotation}deg)`,
    transition: animates ? `transform ${TURN_MS}ms` : undefined,
  };
}
