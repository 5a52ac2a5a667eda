import Supercluster from 'supercluster';

import type { MapViewport } from '../../../platform';
import type { LocatedEntry } from '../board.interface';

const TILE_SIZE_PT = 256;
const MAX_CLUSTER_ZOOM = 17;
// A small fleet is clustered only where markers overlap. A large one also to limit their number.
const SMALL_FLEET_SIZE = 60;
const SMALL_FLEET_RADIUS_PT = 26;
const LARGE_FLEET_RADIUS_PT = 60;

export interface BusCluster {
  /** The least shift id among its buses, which outlasts the movement of any of them. */
  key: string;
  lat: number;
  lng: number;
  busCount: number;
  attentionCount: number;
}

type ClusterTotals = Pick<BusCluster, 'key' | 'attentionCount'>;

/** Returns what lies inside `viewport`: the clusters, and the buses that stand alone. */
export function clusterBuses(
  entries: LocatedEntry[],
  { southWest, northEast, zoom }: MapViewport,
): { clusters: BusCluster[]; buses: LocatedEntry[] } {
  const wholeZoom = Math.max(Math.floor(zoom), 0);
  const clusterZoom = Math.min(wholeZoom, MAX_CLUSTER_ZOOM);
  const radiusPt =
    entries.length > SMALL_FLEET_SIZE
      ? LARGE_FLEET_RADIUS_PT
      : SMALL_FLEET_RADIUS_PT;
  // The index is rebuilt for every batch of positions, so it has only the level in view.
  const index = new Supercluster<{ entry: LocatedEntry }, ClusterTotals>({
    minZoom: clusterZoom,
    maxZoom: clusterZoom,
    extent: TILE_SIZE_PT,
    radius: radiusPt / 2 ** (zoom - wholeZoom),
    map: ({ entry }) => ({
      key: entry.shiftId,
      attentionCount: Number(entry.needsAttention),
    }),
    reduce(totals, { key, attentionCount }) {
      totals.key = key < totals.key ? key : totals.key;
      totals.attentionCount += attentionCount;
    },
  }).load(
    entries.map(entry => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [entry.lng, entry.lat] },
      properties: { entry },
    })),
  );

  const clusters: BusCluster[] = [];
  const buses: LocatedEntry[] = [];
  for (const { geometry, properties } of index.getClusters(
    [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
    wholeZoom,
  )) {
    if ('entry' in properties) {
      buses.push(properties.entry);
    } else {
      const [lng, lat] = geometry.coordinates as [number, number];
      const { key, attentionCount, point_count: busCount } = properties;
      clusters.push({ key, lat, lng, busCount, attentionCount });
    }
  }
  return { clusters, buses };
}
