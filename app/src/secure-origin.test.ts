import { expect, test } from 'vitest';
import { secureOrigin } from './secure-origin.ts';

test('an HTTPS address gives its origin, however it ends', () => {
  expect(secureOrigin('https://cabs.example.ca:8443/')).toBe('https://cabs.example.ca:8443');
});

test.each(['http://cabs.example.ca', 'http://localhost:3000', 'cabs.example.ca', undefined])(
  '%s is refused',
  (address) => expect(() => secureOrigin(address)).toThrow('must start with https://'),
);
