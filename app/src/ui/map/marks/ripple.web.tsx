import { useEffect, useRef, type ReactNode } from 'react';

/** The browser runs this off the main thread, where Animated would render every frame. */
export function Ripple({
  periodMs,
  children,
}: {
  periodMs: number;
  children: ReactNode;
}): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const animation = element.current?.animate(
      { transform: ['scale(0)', 'scale(1)'], opacity: [1, 1, 0] },
      { duration: periodMs, iterations: Infinity, easing: 'ease-out' },
    );
    return () => animation?.cancel();
  }, [periodMs]);
  return <div ref={element}>{children}</div>;
}
