export const DONUT_SIZE = 232;
export const DONUT_THICKNESS = 36;

const OUTER_RADIUS = DONUT_SIZE / 2;
const INNER_RADIUS = OUTER_RADIUS - DONUT_THICKNESS;

/** `turn` runs clockwise from 0 at the top to 1. */
function formatPoint(radius: number, turn: number): string {
  const angle = turn * 2 * Math.PI;
  const x = OUTER_RADIUS + radius * Math.sin(angle);
  const y = OUTER_RADIUS - radius * Math.cos(angle);
  return `${x.toFixed(3)} ${y.toFixed(3)}`;
}

/** Uses two arcs, because one SVG arc cannot draw a full circle. */
function buildArc(radius: number, fromTurn: number, toTurn: number): string {
  const command = `A ${radius} ${radius} 0 0 ${toTurn > fromTurn ? 1 : 0}`;
  const middleTurn = (fromTurn + toTurn) / 2;
  return `${command} ${formatPoint(radius, middleTurn)} ${command} ${formatPoint(radius, toTurn)}`;
}

export function buildSlicePath(startTurn: number, endTurn: number): string {
  return [
    `M ${formatPoint(OUTER_RADIUS, startTurn)}`,
    buildArc(OUTER_RADIUS, startTurn, endTurn),
    `L ${formatPoint(INNER_RADIUS, endTurn)}`,
    buildArc(INNER_RADIUS, endTurn, startTurn),
    'Z',
  ].join(' ');
}

export function buildSlicePaths(fractions: number[]): string[] {
  let endTurn = 0;
  return fractions.map((fraction) => {
    const startTurn = endTurn;
    endTurn += fraction;
    return buildSlicePath(startTurn, endTurn);
  });
}
