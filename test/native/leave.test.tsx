import { Leave } from '@resort-taxi/app/navigation/leave.tsx';
import { render } from '@testing-library/react-native';
import { router } from 'expo-router';

jest.mock('expo-router', () => {
  const { useEffect } = require('react');
  const router = { dismissTo: jest.fn() };
  // On a focused screen, the real hook also runs each time it is given a new function.
  return {
    router,
    useRouter: () => router,
    useFocusEffect: (effect) => useEffect(effect, [effect]),
  };
});

test('a redirect that renders again navigates only once', () => {
  const { rerender } = render(<Leave to="/sign-in" next="/history" />);

  rerender(<Leave to="/sign-in" next="/history" />);

  expect(router.dismissTo.mock.calls).toEqual([
    [{ pathname: '/sign-in', params: { next: '/history' } }],
  ]);
});
