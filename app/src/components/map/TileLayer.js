import { Image, Rect } from 'react-native-svg';
import map from '../../assets/map.json';
import { placeAt, scaleOf, screenPointOf, TILE_ZOOMS } from '../../services/map/mercator';
import { tileUriOf } from '../../services/map/tileFiles';
import theme from '../../themes';

// Closer than this a tile is only a blur, and its coast is too rough to trust.
const CLOSEST_ZOOM = 12.5;

// Hides the hairline between two tiles.
const OVERLAP = 0.5;

/** The bundled tiles that a view takes in, as SVG images. */
const TileLayer = ({ view }) => {
  if (view.zoom > CLOSEST_ZOOM) return null;
  const zoom = Math.min(TILE_ZOOMS.most, Math.ceil(view.zoom));
  const count = 2 ** zoom;
  const from = placeAt(view, { x: 0, y: 0 });
  const to = placeAt(view, { x: view.width, y: view.height });
  const inView = ([first, last], axis) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index).filter(
      (number) => number + 1 > from[axis] * count && number < to[axis] * count,
    );
  const size = scaleOf(view) / count + OVERLAP;
  const { columns, rows } = map.tiles[zoom];
  return (
    <>
      <Rect width={view.width} height={view.height} fill={theme.colors.mapSea} />
      {inView(columns, 'x').flatMap((column) =>
        inView(rows, 'y').map((row) => {
          const name = `${zoom}-${column}-${row}`;
          const corner = screenPointOf(view, { x: column / count, y: row / count });
          return <Image key={name} href={tileUriOf(name)} {...corner} width={size} height={size} />;
        }),
      )}
    </>
  );
};

export default TileLayer;
