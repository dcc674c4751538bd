import { useLayoutEffect, useMemo, useState, type RefObject } from 'react';
import type { MapPadding } from '../../../src/services/mapView';
import type { Viewport } from './camera';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the element's area inside `padding`, or `null` until the element has a size. */
export function useViewport(
  elementRef: RefObject<HTMLElement | null>,
  { top, right, bottom, left }: MapPadding = NO_PADDING,
): Viewport | null {
  const [size, setSize] = useState<DOMRectReadOnly | null>(null);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry && entry.contentRect.width > 0 && entry.contentRect.height > 0) {
        setSize(entry.contentRect);
      }
    });
    if (elementRef.current) {
      observer.observe(elementRef.current);
    }
    return () => observer.disconnect();
  }, [elementRef]);

  return useMemo(() => {
    if (!size) {
      return null;
    }
    const width = Math.max(1, size.width - left - right);
    const height = Math.max(1, size.height - top - bottom);
    return { center: { x: left + width / 2, y: top + height / 2 }, width, height };
  }, [size, top, right, bottom, left]);
}
