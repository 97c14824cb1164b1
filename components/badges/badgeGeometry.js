const VIEW_BOX_CENTER = 50;

/** Returns the corners of a hexagon that points up, or is rotated by `rotationDeg`. */
export function listHexagonCorners(radius, rotationDeg = 0) {
  return [0, 60, 120, 180, 240, 300].map((angleDeg) => {
    const angle = ((angleDeg + rotationDeg) * Math.PI) / 180;
    return {
      x: VIEW_BOX_CENTER + radius * Math.sin(angle),
      y: VIEW_BOX_CENTER - radius * Math.cos(angle),
    };
  });
}

export function formatPolygonPoints(radius, rotationDeg) {
  return listHexagonCorners(radius, rotationDeg)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}
