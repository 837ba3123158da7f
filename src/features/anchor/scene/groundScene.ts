import { t } from '../../../i18n';
import { writeLength } from '../../../i18n/write';
import { anchorOf, swingRadiusM, type Ground } from '../../../lib/anchor/ground';
import { handlePosition, SECTOR_HANDLES } from '../../../lib/anchor/sector';
import type { FoundAnchor } from '../../../lib/anchor/watch';
import type { Fix } from '../../../lib/fix/fix';
import { bearingTo, pointAt, type LatLon } from '../../../lib/geo/sphere';
import type { LengthUnit } from '../../../lib/units/measures';
import type { Scene } from '../../../map/scene';
import type { Tone } from '../../../theme/palettes';

/** The parts lie one over another in the order given. */
export const layered = (...parts: (Scene | null | false | undefined)[]): Scene => {
  const scenes = parts.filter((part) => !!part);
  return {
    rings: scenes.findLast((scene) => scene.rings)?.rings,
    wedges: scenes.flatMap((scene) => scene.wedges ?? []),
    circles: scenes.flatMap((scene) => scene.circles ?? []),
    lines: scenes.flatMap((scene) => scene.lines ?? []),
    markers: scenes.flatMap((scene) => scene.markers ?? []),
  };
};

export const anchorScene = (at: LatLon, draggable = false): Scene => ({
  rings: { centre: at },
  markers: [{ id: 'anchor', at, symbol: 'anchor', ink: 'text', draggable, name: t('anchor.chart.anchor') }],
});

/** The swing circle, labelled if given a `unit`, and the no-go sector. A preview is dashed, and its sector has handles. */
export function limitScene(ground: Ground, unit: LengthUnit | null, look: Tone | 'preview'): Scene {
  const [centre, radiusM, { sector }] = [anchorOf(ground), swingRadiusM(ground), ground];
  const preview = look === 'preview';
  const handles =
    sector && preview
      ? SECTOR_HANDLES.map((id) => ({ id, at: handlePosition(centre, sector, radiusM, id) }))
      : [];
  return {
    circles: [
      {
        id: preview ? 'preview' : 'radius',
        centre,
        radiusM,
        ink: preview ? 'accent' : look,
        dashed: preview,
        widthDp: 2,
        fillOpacity: 0.07,
        label: unit ? writeLength(radiusM, unit) : undefined,
      },
    ],
    wedges: sector
      ? [{ id: 'sector', centre, ...sector, toM: radiusM, ink: 'danger', widthDp: 1.5, fillOpacity: 0.25 }]
      : [],
    markers: handles.map(({ id, at }) => ({
      id,
      at,
      symbol: 'handle',
      ink: 'danger',
      draggable: true,
      name: t(`anchor.chart.${id}`),
    })),
  };
}

/** At anchor her bow points up the rode. A position that is not `live` is grey, and has no rode drawn to it. */
export function boatScene(boat: Fix, live: boolean, anchor: LatLon | null): Scene {
  const ink = live ? 'text' : 'quiet';
  const headingDeg = live ? (anchor ? bearingTo(boat, anchor) : boat.cogDeg) : null;
  return {
    circles: live
      ? [
          {
            id: 'accuracy',
            centre: boat,
            radiusM: boat.accuracyM,
            ink: 'quiet',
            widthDp: 1,
            opacity: 0.6,
            fillOpacity: 0.1,
          },
        ]
      : [],
    lines:
      live && anchor
        ? [{ id: 'rode', points: [anchor, boat], ink: 'quiet', widthDp: 1.5, dashed: true }]
        : [],
    markers: [
      {
        id: 'boat',
        at: boat,
        symbol: 'boat',
        ink,
        opacity: live ? 1 : 0.5,
        headingDeg,
        name: t('anchor.chart.boat'),
      },
    ],
  };
}

export const ghostScene = (at: LatLon, anchor: LatLon): Scene => ({
  markers: [
    { id: 'ghost', at, symbol: 'boat', ink: 'caution', opacity: 0.8, headingDeg: bearingTo(at, anchor) },
  ],
});

/** Its cross is drawn only `apart` from the mark, which it would otherwise clutter. */
export const foundScene = (found: FoundAnchor, apart: boolean): Scene => ({
  circles: [{ id: 'found', centre: found, radiusM: found.withinM, ink: 'caution', widthDp: 1, dashed: true }],
  markers: apart
    ? [{ id: 'found', at: found, symbol: 'cross', ink: 'caution', name: t('anchor.chart.found') }]
    : [],
});

/** Four points that make a framing hold a whole circle. */
export const rimOf = (centre: LatLon, radiusM: number) =>
  [0, 90, 180, 270].map((deg) => pointAt(centre, deg, radiusM));
