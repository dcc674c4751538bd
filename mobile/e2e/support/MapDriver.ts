import type { Locator, Page } from '@playwright/test';
import type { Coordinate } from '../../src/domain/model';
import { getPagePoint, performGesture, type Point } from './touch';

const PINCH_RADIUS_PIXELS = 40;

/** Drives the topmost visible map stand-in. */
export class MapDriver {
  readonly view: Locator;
  readonly lines: Locator;
  readonly markers: Locator;

  constructor(private readonly page: Page) {
    this.view = page.locator('[data-testid="map-view"][data-ready="true"]:visible').last();
    this.lines = this.view.getByTestId('map-line');
    this.markers = this.view.getByTestId('map-marker');
  }

  /** `position` is in fractions of the map's width and height, from its top left corner. */
  async tap(position: Point): Promise<void> {
    await this.view.scrollIntoViewIfNeeded();
    const size = await this.view.evaluate(view => ({ x: view.clientWidth, y: view.clientHeight }));
    await this.view.tap({ position: { x: size.x * position.x, y: size.y * position.y } });
  }

  /** Zooms in for a `scaleFactor` above 1, and out for one below 1. */
  async pinch(scaleFactor: number, position?: Point): Promise<void> {
    const { x, y } = await getPagePoint(this.view, position);
    const paths = [-PINCH_RADIUS_PIXELS, PINCH_RADIUS_PIXELS].map(offset => ({
      from: { x: x + offset, y },
      to: { x: x + offset * scaleFactor, y },
    }));
    await performGesture(this.page, paths);
  }

  /** Returns each line's coordinates in drawing order. Use it with `expect.poll`. */
  getLineCoordinates(): Promise<Coordinate[][]> {
    return this.lines.evaluateAll(lines =>
      lines.map(line => JSON.parse(line.dataset.coordinates ?? '[]')),
    );
  }

  getMarkerLabels(): Promise<(string | null)[]> {
    return this.markers.evaluateAll(markers => markers.map(marker => marker.ariaLabel));
  }
}
