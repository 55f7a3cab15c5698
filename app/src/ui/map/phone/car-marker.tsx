import { memo, useEffect, useRef, type ReactNode } from 'react';
import { Animated, Easing, Platform, useAnimatedValue } from 'react-native';
import { CarBody, carSize } from '../marks/car-body.tsx';
import { glideMs, TURN_MS, type MovingCar } from '../moving-cars.ts';
import { PictureMarker } from './picture-marker.tsx';
import { SURROUND_Z_INDEX, SurroundMarker } from './surround-marker.tsx';

/** Above the pins, which are above the surrounds. */
const CAR_Z_INDEX = 3;

interface CarMarkerProps {
  car: MovingCar;
  animates: boolean;
  onPress?: (id: string) => void;
}

export const CarMarker = memo(function CarMarker({
  car,
  animates,
  onPress,
}: CarMarkerProps): ReactNode {
  const { lat, lng } = car.at;
  const latitude = useAnimatedValue(lat);
  const longitude = useAnimatedValue(lng);
  const rotation = useAnimatedValue(car.rotation);
  const lastFixMs = useRef(0);
  const glides = animates && car.glides;

  useEffect(() => {
    const nowMs = performance.now();
    const duration = glides ? glideMs(nowMs - lastFixMs.current) : 0;
    lastFixMs.current = nowMs;
    move(latitude, lat, duration);
    move(longitude, lng, duration);
  }, [latitude, longitude, lat, lng, glides]);

  useEffect(
    () => move(rotation, car.rotation, animates ? TURN_MS : 0),
    [rotation, car.rotation, animates],
  );

  // Apple Maps ignores a marker's rotation, but shows its views live, so there the view turns.
  const turnsItself = Platform.OS === 'ios';
  const rotate = rotation.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] });
  const marker = { coordinate: { latitude, longitude }, onPress: () => onPress?.(car.id) };
  const size = carSize(car);
  const zIndexOffset = (car.tag?.zIndex ?? 0) * CAR_Z_INDEX;
  return (
    <>
      <SurroundMarker
        mark={car}
        animates={animates}
        zIndex={SURROUND_Z_INDEX + zIndexOffset}
        {...marker}
      />
      <PictureMarker
        looks={[car.tone, size]}
        rotation={turnsItself ? 0 : rotation}
        zIndex={CAR_Z_INDEX + zIndexOffset}
        accessibilityLabel={car.label}
        {...marker}
      >
        <Animated.View style={turnsItself && { transform: [{ rotate }] }}>
          <CarBody tone={car.tone} size={size} />
        </Animated.View>
      </PictureMarker>
    </>
  );
});

function move(value: Animated.Value, toValue: number, duration: number): void {
  // The native driver cannot set a marker's properties.
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.linear,
    useNativeDriver: false,
  }).start();
}
