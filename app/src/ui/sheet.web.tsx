import { useEffect, useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from './reduced-motion.ts';
import { ScrollArea } from './scroll-area.tsx';
import {
  PEEK_HEIGHT,
  SheetFooter,
  SheetGrip,
  sheetStyles,
  type SheetProps,
} from './sheet-parts.tsx';
import { useTheme } from './theme.ts';
import { radius, space } from './tokens.ts';

/** A pointer that moves less than this is pressing the grip, not dragging it. */
const DRAG_SLOP = 6;

/** Pointer events and CSS do here what takes phones two libraries, too heavy for a first visit. */
export function Sheet({
  children,
  footer,
  panel,
  maxHeight,
  bottomInset,
  onRest,
}: SheetProps): ReactNode {
  const { colors, raised } = useTheme();
  const isMotionReduced = useReducedMotion();
  const body = useRef<HTMLDivElement>(null);
  const grab = useRef<{ y: number; bodyHeight: number }>(null);
  const [isLowered, setLowered] = useState(false);
  const [draggedHeight, setDraggedHeight] = useState<number | null>(null);
  const [height, setHeight] = useState(0);
  const isDragging = draggedHeight !== null;

  useEffect(() => {
    if (!isDragging) onRest(height);
  }, [onRest, isDragging, height]);

  const hold = (event: PointerEvent): void => {
    grab.current = { y: event.clientY, bodyHeight: body.current?.offsetHeight ?? 0 };
    if (event.target instanceof Element) event.target.setPointerCapture(event.pointerId);
  };
  const drag = (event: PointerEvent): void => {
    if (!grab.current) return;
    const descent = event.clientY - grab.current.y;
    if (!isDragging && Math.abs(descent) < DRAG_SLOP) return;
    // Taking the pointer from the grip's button keeps a drag from ending in a click.
    event.currentTarget.setPointerCapture(event.pointerId);
    setDraggedHeight(Math.max(PEEK_HEIGHT, grab.current.bodyHeight - descent));
  };
  const release = (event: PointerEvent): void => {
    if (grab.current && isDragging) setLowered(event.clientY > grab.current.y);
    grab.current = null;
    setDraggedHeight(null);
  };

  return (
    <View
      style={[
        panel ? [styles.panel, panel] : [styles.sheet, sheetStyles.ground],
        raised,
        { maxHeight, backgroundColor: colors.surface },
      ]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <div
        style={{ touchAction: 'none', display: panel ? 'none' : 'grid' }}
        onPointerDown={hold}
        onPointerMove={drag}
        onPointerUp={release}
        onPointerCancel={release}
      >
        <SheetGrip isLowered={isLowered} onPress={() => setLowered(!isLowered)} />
      </div>
      <div
        ref={body}
        style={{
          display: 'flex',
          flexDirection: 'column',
          flexGrow: 1,
          minHeight: 0,
          maxHeight: draggedHeight ?? (isLowered && !panel ? PEEK_HEIGHT : maxHeight),
          transition: isDragging || isMotionReduced ? 'none' : 'max-height 200ms ease-out',
        }}
      >
        <ScrollArea hasFooter={Boolean(footer)} contentContainerStyle={sheetStyles.content}>
          {children}
        </ScrollArea>
      </div>
      <SheetFooter footer={footer} bottomInset={panel ? space.md : bottomInset} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  panel: {
    position: 'absolute',
    borderRadius: radius.sheet,
    paddingTop: space.lg,
    overflow: 'hidden',
  },
});
