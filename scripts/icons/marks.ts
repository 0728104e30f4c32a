import { palettes } from '../../src/theme';
import { type Artwork, type ArtworkPath, artworks } from '../../src/ui/illustrations/artwork';

const { ink, paper } = palettes.light;

/** The width and height of the view box of every mark. */
const MARK_SIZE = 100;
const CENTER = MARK_SIZE / 2;
const BORDER_STROKE_WIDTH = 7;
const STENCIL_GAP_WIDTH = 3;
const SHADOW_OFFSET = 2.4;

interface Layer {
  artwork: Artwork;
  transform: string;
}

type PathMapper = (path: ArtworkPath) => ArtworkPath;

/** A tied coppa behind a cut wheel: one drawing for each kind of batch. */
const LOGO_LAYERS: Layer[] = [
  { artwork: artworks.charcuterie.aging, transform: 'translate(33.5 9.5) scale(1.08)' },
  { artwork: artworks.cheese.ready, transform: 'translate(7.5 24) scale(1.1)' },
];

/** The wheel alone, which stays legible at the size of a status bar icon. */
const WHEEL_LAYERS: Layer[] = [
  { artwork: artworks.cheese.ready, transform: 'translate(-4.4 -5.8) scale(1.7)' },
];

function renderPath({ d, fill, stroke = 'none', strokeWidth = 0 }: ArtworkPath): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

function renderArtwork(artwork: Artwork, mapPath: PathMapper = (path) => path): string {
  const paths = artwork.paths.map(mapPath).map(renderPath).join('');
  return `<g transform="${artwork.transform ?? ''}" stroke-linecap="round" stroke-linejoin="round">${paths}</g>`;
}

function renderLayers(layers: Layer[], mapPath?: PathMapper): string {
  return layers
    .map(
      ({ artwork, transform }) =>
        `<g transform="${transform}">${renderArtwork(artwork, mapPath)}</g>`,
    )
    .join('');
}

function renderSilhouette(color: string): string {
  return renderLayers(LOGO_LAYERS, ({ d }) => ({
    d,
    fill: color,
    stroke: color,
    strokeWidth: BORDER_STROKE_WIDTH,
  }));
}

/** White where the drawing has a surface, transparent on its outlines and surface details. */
function renderStencil(layers: Layer[]): string {
  const mask = renderLayers(layers, ({ d, fill, stroke, strokeWidth }) => {
    const isSurface = stroke === ink && fill !== 'none';
    if (isSurface) {
      return { d, fill: 'white', stroke: 'black', strokeWidth: STENCIL_GAP_WIDTH };
    }
    // The twine loop is an ink line outside every surface, so it has to be opaque.
    const lineColor = stroke === ink ? 'white' : 'black';
    return stroke ? { d, fill, stroke: lineColor, strokeWidth } : { d, fill: 'black' };
  });
  return `<mask id="stencil">${mask}</mask><rect width="${MARK_SIZE}" height="${MARK_SIZE}" fill="white" mask="url(#stencil)"/>`;
}

const logoShadow = `<g transform="translate(${SHADOW_OFFSET} ${SHADOW_OFFSET})">${renderSilhouette(ink)}</g>`;
/** The paper border keeps the ink outlines visible on a dark background. */
const borderedLogo = renderSilhouette(paper) + renderLayers(LOGO_LAYERS);

export const marks = {
  logo: logoShadow + borderedLogo,
  lightLogo: renderLayers(LOGO_LAYERS),
  darkLogo: borderedLogo,
  logoStencil: renderStencil(LOGO_LAYERS),
  wheel: renderLayers(WHEEL_LAYERS),
  wheelStencil: renderStencil(WHEEL_LAYERS),
};

/** Returns an SVG that fills the viewport, with `mark` scaled about its centre. */
export function renderIcon(mark: string, scale: number, backgroundColor = 'transparent'): string {
  const transform = `translate(${CENTER} ${CENTER}) scale(${scale}) translate(-${CENTER} -${CENTER})`;
  return `<svg viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}" style="display:block;background:${backgroundColor}"><g transform="${transform}">${mark}</g></svg>`;
}
