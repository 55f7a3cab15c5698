import { ToastProvider, useToast } from '@resort-taxi/app/ui/toast.tsx';
import { act, renderHook, screen } from '@testing-library/react-native';

test('a toast shown just as the previous one expires stays on screen', () => {
  jest.useFakeTimers();
  const showToast = renderHook(useToast, { wrapper: ToastProvider }).result.current;
  act(() => showToast('Booked for Ms Tanaka'));

  act(() => {
    showToast('Booked for Mr Olsen');
    jest.runOnlyPendingTimers();
  });

  expect(screen.getByText('Booked for Mr Olsen')).toBeOnTheScreen();
});
