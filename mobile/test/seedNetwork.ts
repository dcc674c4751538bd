import type { Network } from '../src/domain/network';
import type { RenderOptions } from './renderApp';

/** Returns the render options that start the app with the routes and favourites of `network`. */
export function seedNetwork(network: Network): RenderOptions {
  return {
    seedStores({ actions }) {
      network.routes.forEach(route => actions.saveRoute(route, [...network.stops.values()]));
      network.favorites.forEach((_, id) => actions.setFavorite(id, true));
    },
  };
}
