export const town = {
  name: 'Whistler',
  centre: { lat: 50.1163, lng: -122.9574 },
  pickupRadiusKm: 40,
  dropoffRadiusKm: 150,
  country: 'CA',
  currency: 'CAD',
  // BC keeps UTC-7 all year, but older zone data still moves America/Vancouver to UTC-8 in winter.
  timeZone: 'America/Dawson_Creek',
  utcOffsetHours: -7,
} as const;
