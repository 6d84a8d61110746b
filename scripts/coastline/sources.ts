import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import polygonClipping, { type MultiPolygon as Polygons, type Polygon } from 'polygon-clipping';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { expandBox, unprojectPoint, type WorldBox } from '@/coastline/mercator';
import { CHART_BOX, DATA_BOX } from '@/coastline/viewport';

import schematicWaterways from '../../data/coastline/schematic-waterways.json';

export interface Sources {
  readonly land: MultiPolygon;
  readonly flats: MultiPolygon;
  readonly estuaries: MultiLineString;
  readonly rivers: MultiLineString;
}

/** World units, about 30 m. The two land sources overlap by this much, so that they join. */
const JOIN_OVERLAP = 1e-6;
/** World units. Keeps the halo of the clipped edge out of the area that can be seen. */
const DATA_MARGIN = 0.01;

export function readSources(inputDirectory: string): Sources {
  const land = readJson<MultiPolygon>(join(inputDirectory, 'land_composite.geojson'));
  const flats = readJson<MultiPolygon>(join(inputDirectory, 'wadden_flats.geojson'));
  const rivers = readJson<MultiLineString>(join(inputDirectory, 'france_rivers.geojson'));
  return {
    land: {
      type: 'MultiPolygon',
      coordinates: polygonClipping.union(land.coordinates as Polygons, readSurroundingLand()),
    },
    flats,
    estuaries: {
      type: 'MultiLineString',
      coordinates: Object.values(schematicWaterways.estuaries).map(smoothLine),
    },
    rivers: {
      type: 'MultiLineString',
      coordinates: [
        ...rivers.coordinates,
        ...Object.values(schematicWaterways.rivers).map(smoothLine),
      ],
    },
  };
}

function smoothLine(line: Position[]): Position[] {
  return cutCorners(cutCorners(line));
}

/** One pass of Chaikin's algorithm. The ends stay where they are. */
function cutCorners(line: Position[]): Position[] {
  const innerVertices = line.slice(1).flatMap(([endLon, endLat], index) => {
    const [lon, lat] = line[index];
    return [0.25, 0.75].map((fraction) => [
      lon + (endLon - lon) * fraction,
      lat + (endLat - lat) * fraction,
    ]);
  });
  return [line[0], ...innerVertices, line[line.length - 1]];
}

/** Natural Earth's land between `CHART_BOX` and `DATA_BOX`. */
function readSurroundingLand(): Polygons {
  const topology = readJson<Topology<{ land: GeometryCollection }>>(
    require.resolve('world-atlas/land-10m.json'),
  );
  const worldLand = feature(topology, topology.objects.land).features.flatMap(
    ({ geometry }) => (geometry as MultiPolygon).coordinates as Polygons,
  );
  const frame: Polygon = [
    createRing(expandBox(DATA_BOX, DATA_MARGIN)),
    createRing(expandBox(CHART_BOX, -JOIN_OVERLAP)),
  ];
  return polygonClipping.intersection(worldLand, frame);
}

function createRing(box: WorldBox): Polygon[number] {
  const { lon: west, lat: north } = unprojectPoint({ x: box.minX, y: box.minY });
  const { lon: east, lat: south } = unprojectPoint({ x: box.maxX, y: box.maxY });
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}
